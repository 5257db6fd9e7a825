import { defineConfig } from '@playwright/test';
import { createBaseConfig } from '../support/config';

export default defineConfig(createBaseConfig('screenshot'), {
  testMatch: '*.screens.ts',
  globalSetup: './support/globalSetup.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en' },
    { name: 'ar', use: { locale: 'ar' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 360, height: 640 } } },
  ],
});
