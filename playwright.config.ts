import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/browser/launchOptions';

const PORT = 8099;

/** Serves a production export of the preview, unless PREVIEW_URL names a running server. */
export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions,
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run export:preview && npx expo serve dev/dist --port ${PORT}`,
        cwd: __dirname,
        env: { EXPO_OFFLINE: '1' },
        port: PORT,
        timeout: 900_000,
      },
});
