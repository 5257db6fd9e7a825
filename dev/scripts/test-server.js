// Runs the server's tests. Arguments go to `cargo test`.
const { spawnSync } = require('node:child_process');
const { startDevServer } = require('./dev-server');
const environment = require('./environment');

const DATABASE_SUFFIX = '_test';

/** `#[sqlx::test]` needs its database to exist, and the dev server creates one as it starts. */
async function createTestDatabase() {
  environment.buildServer();
  const server = await startDevServer({
    port: environment.getPort('e2eServer'),
    databaseSuffix: DATABASE_SUFFIX,
    flags: ['--reset', '--no-seed'],
  });
  await server.stop();
}

async function testServer() {
  await environment.requirePostgres();
  await createTestDatabase();
  const cargoArguments = ['test', '--manifest-path', 'server/Cargo.toml', ...process.argv.slice(2)];
  const { status } = spawnSync('cargo', cargoArguments, {
    cwd: environment.PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: environment.getDatabaseUrl(DATABASE_SUFFIX) },
  });
  process.exitCode = status ?? 1;
}

testServer();
