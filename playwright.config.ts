import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  getDatabaseUrl,
  PREVIEW_URL,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts', timeout: 600_000 },
  ],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  webServer: [
    {
      name: 'Preview',
      command: 'npx tsx e2e/support/serve-preview.ts',
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'Server',
      cwd: 'server',
      command: process.env.E2E_KEEP_DATABASE ? 'npm run dev' : 'npm run db:drop && npm run dev',
      env: {
        APP_REDIRECT_URIS: `${PREVIEW_URL}/oauth.html`,
        DATABASE_URL: getDatabaseUrl(),
        MEDIA_DIRECTORY: path.join(tmpdir(), `riffle-e2e-media-${API_PORT}`),
        PORT: String(API_PORT),
      },
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
