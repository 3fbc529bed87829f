import { fileURLToPath } from 'node:url';

import { parseConfig, type Config } from '../src/config';

/** Parses the environment over `defaults.env`, with `overrides` over both. */
export function loadDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  process.loadEnvFile(fileURLToPath(new URL('defaults.env', import.meta.url)));
  return parseConfig({ ...process.env, ...overrides });
}
