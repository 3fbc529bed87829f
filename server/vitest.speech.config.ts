import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config';

export default defineConfig({
  ...baseConfig,
  test: { ...baseConfig.test, include: ['src/**/*.speech.test.ts'], exclude: [] },
});
