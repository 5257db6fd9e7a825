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
    { name: 'large-text', metadata: { fontScale: 1.3 } },
    // A run that is filtered by file or project leaves this check out.
    { name: 'routes', testMatch: 'routes.coverage.ts', dependencies: ['en'] },
  ],
});
