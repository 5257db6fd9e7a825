import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './support/config';

export default defineConfig(createBaseConfig('e2e'), {
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
});
