import { execSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';

import { EXPORT_DIRECTORY, PREVIEW_PORT, REPOSITORY_ROOT } from './environment';

if (!process.env.E2E_SKIP_EXPORT) {
  execSync('npx expo export --platform web --no-minify --max-workers 2', {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

express()
  .use(express.static(EXPORT_DIRECTORY))
  .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
  .listen(PREVIEW_PORT);
