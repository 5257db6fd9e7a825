import { buildServer, requirePostgres } from '../../dev/scripts/environment';

export default async function prepareServer() {
  await requirePostgres();
  buildServer();
}
