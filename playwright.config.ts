import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser';

const PORT = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  webServer: { command: `sirv dist --single --dev --quiet --port ${PORT}`, port: PORT },
});
