const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./scripts/chromium');

const PORT = 4317;

module.exports = defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 1000, height: 880 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  },
  webServer: {
    command: `vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts --host 127.0.0.1 --port ${PORT} --strictPort`,
    url: `http://127.0.0.1:${PORT}`,
    timeout: 300_000,
  },
});
