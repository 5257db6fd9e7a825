const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { PROJECT_ROOT, getBinaryPath, getDatabaseUrl, waitForServer } = require('./environment');

/** Starts the built dev server on a database of its own, and resolves when it answers. */
async function startDevServer({ port, databaseSuffix, flags }) {
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(getBinaryPath('miftah-dev'), flags, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      RUST_LOG: 'warn',
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseSuffix),
      LISTEN_ADDRESS: `127.0.0.1:${port}`,
      PUBLIC_URL: url,
    },
  });
  const exitController = new AbortController();
  const exit = once(server, 'exit').then(([code]) =>
    exitController.abort(new Error(`miftah-dev exited with code ${code}`)),
  );
  process.once('exit', () => server.kill('SIGKILL'));
  await waitForServer(url, exitController.signal);

  async function stop() {
    server.kill('SIGKILL');
    await exit;
  }
  return { url, stop };
}

module.exports = { startDevServer };
