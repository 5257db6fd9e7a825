// Runs the server's tests. Arguments go to `cargo test`.
const { spawnSync } = require('node:child_process');
const environment = require('./environment');

function runOnTestDatabase(command, commandArguments) {
  const { status } = spawnSync(command, commandArguments, {
    cwd: environment.PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: environment.getDatabaseUrl('_test') },
  });
  if (status !== 0) process.exit(status ?? 1);
}

async function testServer() {
  await environment.requirePostgres();
  environment.buildServer();
  // `#[sqlx::test]` needs the database in DATABASE_URL to exist.
  runOnTestDatabase(environment.getBinaryPath('miftah-dev'), [
    '--reset',
    '--no-seed',
    '--prepare-only',
  ]);
  runOnTestDatabase('cargo', [
    'test',
    '--manifest-path',
    'server/Cargo.toml',
    ...process.argv.slice(2),
  ]);
}

testServer();
