import moment from 'moment-timezone';
import { startDevServer } from '../../../dev/scripts/dev-server';
import { getPort } from '../../../dev/scripts/environment';
import prepareServer from '../../support/globalSetup';

/** Seeds one server whose clock starts at 14:00 in Riyadh today, in the middle of a working day. */
export default async function startSeededServer() {
  await prepareServer();
  const startTime = moment.tz('Asia/Riyadh').startOf('day').hour(14);
  process.env.SCREENSHOT_CLOCK_OFFSET_MS = String(startTime.valueOf() - Date.now());
  const server = await startDevServer({
    port: getPort('screenshotServer'),
    databaseSuffix: '_screenshots',
    flags: ['--reset', '--start-time', startTime.toISOString()],
  });
  process.env.SCREENSHOT_SERVER_URL = server.url;
  return server.stop;
}
