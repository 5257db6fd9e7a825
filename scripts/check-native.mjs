// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?dev\/|node_modules\/(react-dom|react-native-web)\//;
const HERMESC_BY_HOST = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const OUTPUT_DIRECTORY = 'build/native';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://miftah.example',
    },
  });
}

function runNodeScript(script, scriptArguments) {
  return runCommand(process.execPath, [`node_modules/${script}`, ...scriptArguments]);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  return bundlePath;
}

function checkBundleContent(bundlePath) {
  const sources = readJson(`${bundlePath}.map`).sources.map(source =>
    source.replace(process.cwd(), '').replaceAll('\\', '/'),
  );
  assert(sources.includes('/src/App.tsx'), `${bundlePath}.map does not list /src/App.tsx`);
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(forbiddenSources.length === 0, `${bundlePath} contains ${forbiddenSources.join(', ')}`);

  const { size } = statSync(bundlePath);
  assert(size < MAX_BUNDLE_BYTES, `${bundlePath} is ${size} bytes, limit ${MAX_BUNDLE_BYTES}`);
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  runCommand(hermesc, ['-emit-binary', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

/** Returns the manifests of the direct dependencies that ship native code. */
function listNativePackages() {
  return Object.keys(readJson('package.json').dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      readdirSync(`node_modules/${name}`).some(
        entry => entry.endsWith('.podspec') || entry === 'expo-module.config.json',
      ),
    )
    .map(name => readJson(`node_modules/${name}/package.json`));
}

function supportsPlatform(packageName, expoPlatform) {
  const packageDirectory = `node_modules/${packageName}`;
  return (
    !readdirSync(packageDirectory).includes('expo-module.config.json') ||
    readJson(`${packageDirectory}/expo-module.config.json`).platforms.includes(expoPlatform)
  );
}

function checkAutolinking(platform, nativePackages) {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const queryAutolinking = (command, target) =>
    JSON.parse(runNodeScript('expo/bin/autolinking', [command, '--json', '--platform', target]));
  const linkedNames = [
    ...Object.keys(queryAutolinking('react-native-config', platform).dependencies),
    ...queryAutolinking('resolve', expoPlatform).modules.map(({ packageName }) => packageName),
  ];
  const unlinkedNames = nativePackages
    .map(({ name }) => name)
    .filter(name => supportsPlatform(name, expoPlatform) && !linkedNames.includes(name));
  assert(unlinkedNames.length === 0, `${platform} autolinking omits ${unlinkedNames.join(', ')}`);
}

// The generator reports some failures only in its log, so its output is checked per library.
function checkCodegen(platform, nativePackages) {
  const codegenDirectory = path.resolve(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  ]);
  const generatedPaths = readdirSync(codegenDirectory, { recursive: true });
  const missingNames = nativePackages
    .flatMap(({ codegenConfig }) => codegenConfig?.name ?? [])
    .filter(name => !generatedPaths.some(generatedPath => generatedPath.includes(name)));
  assert(missingNames.length === 0, `${platform} codegen omits ${missingNames.join(', ')}`);
}

function checkIosFonts() {
  for (const filePath of ['ios/Miftah/Info.plist', 'ios/Miftah.xcodeproj/project.pbxproj']) {
    const content = readFileSync(filePath, 'utf8');
    for (const fontName of readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'))) {
      assert(content.includes(fontName), `${filePath} does not list ${fontName}`);
    }
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkIosFonts();

const nativePackages = listNativePackages();
for (const platform of ['ios', 'android']) {
  checkAutolinking(platform, nativePackages);
  checkCodegen(platform, nativePackages);
  const bundlePath = buildBundle(platform);
  checkBundleContent(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${platform}: bundle ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}, autolinking and codegen passed`,
  );
}
