import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 4173;
const running = process.env.E2E_BASE_URL;

// Workers inherit this, so that runs against one server keep their files apart.
process.env.E2E_RUN ??= running ? `run-${process.pid}` : 'build';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: running ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: running ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: running
    ? undefined
    : { command: `sirv dist --single --quiet --port ${PORT}`, port: PORT },
});
