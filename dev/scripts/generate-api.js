// Writes server/openapi.json and the app's hooks. With --check, fails if either file was stale.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const { PROJECT_ROOT, buildServer, getBinaryPath } = require('./environment');

const SCHEMA_FILE = 'server/openapi.json';
const HOOKS_FILE = 'src/services/api/generated.ts';

function readGeneratedFiles() {
  return [SCHEMA_FILE, HOOKS_FILE].map(
    file => fs.existsSync(file) && fs.readFileSync(file, 'utf8'),
  );
}

async function generateApi() {
  process.chdir(PROJECT_ROOT);
  const previousContents = readGeneratedFiles();
  buildServer();
  fs.writeFileSync(
    SCHEMA_FILE,
    execFileSync(getBinaryPath('export-openapi'), { maxBuffer: 2 ** 26 }),
  );
  await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: './src/services/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: HOOKS_FILE,
    exportName: 'api',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    encodePathParams: true,
    useUnknown: true,
  });
  const wasStale = readGeneratedFiles().some((text, index) => text !== previousContents[index]);
  if (wasStale && process.argv.includes('--check')) {
    console.error(`${SCHEMA_FILE} or ${HOOKS_FILE} was stale. Commit the regenerated files.`);
    process.exitCode = 1;
  }
}

generateApi();
