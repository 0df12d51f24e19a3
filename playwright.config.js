import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { DATABASE_SUFFIX } from './e2e/support/cli';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/ports';
import { findChromiumPath } from './scripts/findChromiumPath';

// All workers share one server process.
const MAX_WORKER_COUNT = 4;

const serverEnvironment = { API_PORT, PREVIEW_PORT };
// Development mode keeps React's warnings, and any console warning fails a test.
const VITE_OPTIONS = '--config dev/vite.config.mjs --mode development';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    {
      command: `poetry -C server run python -m dev --database-suffix ${DATABASE_SUFFIX} --reset`,
      url: `${API_URL}/ready`,
      env: serverEnvironment,
    },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --logLevel silent`,
      url: PREVIEW_URL,
      env: serverEnvironment,
    },
  ],
});
