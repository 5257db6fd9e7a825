// Starts the dev server, Metro and the browser preview. Ctrl-C stops all three.
const { concurrently } = require('concurrently');
const environment = require('./environment');

const { PROJECT_ROOT, buildServer, getBinaryPath, getDatabaseUrl, getPort } = environment;

const host = process.env.DEV_HOST ?? '127.0.0.1';
const bindHost = process.env.DEV_HOST ? '0.0.0.0' : host;
const getUrl = service => `http://${host}:${getPort(service)}`;

const commands = [
  {
    name: 'server',
    command: `"${getBinaryPath('miftah-dev')}" ${process.argv.slice(2).join(' ')}`,
    env: {
      DATABASE_URL: getDatabaseUrl(),
      LISTEN_ADDRESS: `${bindHost}:${getPort('server')}`,
      PUBLIC_URL: getUrl('server'),
    },
  },
  {
    name: 'metro',
    command: `expo start --port ${getPort('metro')} ${process.env.DEV_HOST ? '' : '--localhost'}`,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_OFFLINE: '1',
      ...(process.env.DEV_HOST && { EXPO_PUBLIC_SERVER_URL: getUrl('server') }),
    },
  },
  {
    name: 'preview',
    command: `vite dev/preview --host ${bindHost} --port ${getPort('preview')} --logLevel warn`,
    env: { VITE_SERVER_URL: getUrl('server') },
  },
];

async function printAddressesWhenReady() {
  await environment.waitForServer(getUrl('server'));
  console.log(`
  Miftah is running.
    App preview  ${getUrl('preview')}
    API server   ${getUrl('server')}
    Mailbox      ${getUrl('server')}/dev/mailbox
    Metro        ${getUrl('metro')}
`);
}

async function startDev() {
  await environment.requirePostgres();
  buildServer();
  const { result } = concurrently(commands, {
    cwd: PROJECT_ROOT,
    prefixColors: 'auto',
    killOthersOn: ['failure', 'success'],
  });
  printAddressesWhenReady();
  await result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

startDev();
