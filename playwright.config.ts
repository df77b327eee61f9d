import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const PORT = 8089;

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e', fullyParallel: true },
    { name: 'benchmark', testDir: 'test/benchmarks', timeout: 300_000 },
  ],
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: { command: `npx sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
});
