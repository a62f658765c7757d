const { defineConfig } = require('@playwright/test');
const { findChromium, PHONE_OPTIONS, PREVIEW_PORT } = require('./tests/e2e/support/browser');

module.exports = defineConfig({
  testDir: 'tests/e2e',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${PREVIEW_PORT}`,
    cwd: __dirname,
    port: PREVIEW_PORT,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  },
});
