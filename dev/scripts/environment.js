const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { setTimeout } = require('node:timers/promises');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/miftah_dev';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Each browser test worker adds its index to the e2eServer port.
const BASE_PORTS = {
  server: 8080,
  metro: 8081,
  preview: 8082,
  e2ePreview: 8083,
  screenshotServer: 8084,
  screenshotPreview: 8085,
  benchServer: 8086,
  benchPreview: 8089,
  e2eServer: 18080,
};

/** Returns the port of `service`. MIFTAH_PORT_OFFSET lets several checkouts run side by side. */
function getPort(service) {
  return BASE_PORTS[service] + Number(process.env.MIFTAH_PORT_OFFSET ?? 0);
}

/** Returns DATABASE_URL, with `suffix` appended to the database name. */
function getDatabaseUrl(suffix = '') {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += suffix;
  return url.toString();
}

/** Exits with an explanation unless something listens at the address in DATABASE_URL. */
function requirePostgres() {
  const { hostname, port } = new URL(getDatabaseUrl());
  const address = { host: hostname.replace(/[[\]]/g, '') || 'localhost', port: port || 5432 };
  return new Promise(resolve => {
    const socket = net.connect(address, () => socket.end(resolve));
    socket.on('error', () => {
      console.error(
        `PostgreSQL is unreachable at ${address.host}:${address.port}. ` +
          'Start it, or set DATABASE_URL to a server that is running.',
      );
      process.exit(1);
    });
  });
}

/** Builds the binaries of the Cargo workspace. */
function buildServer() {
  execFileSync('cargo', ['build', '--manifest-path', 'server/Cargo.toml', '--bins'], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Returns the path of a binary that `buildServer` has built. */
function getBinaryPath(name, profile = 'debug') {
  return path.resolve(PROJECT_ROOT, process.env.CARGO_TARGET_DIR ?? 'server/target', profile, name);
}

/** Resolves when the server at `serverUrl` answers its health check. */
async function waitForServer(serverUrl, signal) {
  while (!(await fetch(`${serverUrl}/health`).catch(() => null))?.ok) {
    await setTimeout(100, undefined, { signal });
  }
}

/** Returns CHROMIUM_PATH or the Chromium on PATH. Without either, Playwright uses its own. */
function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name => directories.map(dir => path.join(dir, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
}

module.exports = {
  PROJECT_ROOT,
  buildServer,
  findChromium,
  getBinaryPath,
  getDatabaseUrl,
  getPort,
  requirePostgres,
  waitForServer,
};
