import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLET_HOOK_CALL = /\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\(/;

/** Babel dominates the build time, and on the web only Reanimated's hooks need its plugin. */
function selectBabelOptions(moduleId) {
  const [filePath] = moduleId.split('?');
  const needsWorklets =
    !filePath.startsWith('\0') &&
    !filePath.includes('/react-native-reanimated/') &&
    WORKLET_HOOK_CALL.test(readFileSync(filePath, 'utf8'));
  return { plugins: needsWorklets ? ['react-native-worklets/plugin'] : [] };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../../node_modules/.vite',
  plugins: [rnw({ babel: selectBabelOptions })],
  resolve: { mainFields: ['browser', 'module', 'main'] },
  build: { minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity },
  server: { strictPort: true },
  preview: { strictPort: true },
});
