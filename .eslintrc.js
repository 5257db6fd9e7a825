const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];

const rawTextRestriction = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use AppText from src/components, which applies the font and theme.',
};
const deviceRestriction = {
  group: DEVICE_LIBRARIES,
  message: 'Device libraries are imported in src/device only. Call useDeviceServices().',
};
const previewRestriction = {
  group: ['**/dev/**', 'react-dom', 'react-native-web'],
  message: 'src/ ships to phones and must not depend on dev/ or on the browser renderer.',
};

function restrictImports(paths, patterns) {
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'build/',
    'test-results/',
    'src/services/api/generated.ts',
  ],
  rules: {
    curly: 'off',
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        'no-console': ['error', { allow: ['error'] }],
        'max-lines': ['error', 400],
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        ...restrictImports([rawTextRestriction], [deviceRestriction, previewRestriction]),
      },
    },
    {
      files: ['src/components/primitives/AppText.tsx'],
      rules: restrictImports([], [deviceRestriction, previewRestriction]),
    },
    {
      files: ['src/device/**'],
      rules: restrictImports([rawTextRestriction], [previewRestriction]),
    },
    {
      files: ['*.test.{ts,tsx}', 'dev/testing/**'],
      env: { jest: true, node: true },
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        'no-restricted-imports': 'off',
      },
    },
    { files: ['dev/preview/**'], env: { browser: true } },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['bench/**'],
      env: { node: true, es2022: true },
      globals: { AbortSignal: 'readonly', performance: 'readonly', Response: 'readonly' },
    },
    { files: ['bench/app.js'], env: { browser: true } },
    {
      files: ['e2e/**'],
      env: { browser: true, node: true },
      // A Playwright fixture receives a callback named `use` and may destructure nothing.
      rules: { 'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off' },
    },
  ],
};
