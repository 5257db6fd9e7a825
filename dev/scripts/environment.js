const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/miftah_dev';

const BASE_PORTS = {
  server: 8080,
  metro: 8081,
  preview: 8082,
  e2eServer: 8083,
  e2ePreview: 8084,
  screenshotServer: 8085,
  screenshotPreview: 8086,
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

/** Returns the shell command that runs `binary` of the Cargo workspace. */
function buildCargoRunCommand(binary, flags = '') {
  return `cargo run --quiet --manifest-path server/Cargo.toml --bin ${binary} -- ${flags}`;
}

module.exports = { buildCargoRunCommand, getDatabaseUrl, getPort };
