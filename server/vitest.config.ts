import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { preserveSymlinks: true },
  test: {
    globalSetup: './test/global-setup.ts',
    // Each test file starts its own server on its own database, so modules can be shared.
    isolate: false,
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    // Worker threads inherit these flags; their modules do not pass through Vite.
    execArgv: ['--import', 'tsx', '--preserve-symlinks'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Node does not load TypeScript from node_modules, where the domain package is linked.
    server: { deps: { inline: ['@riffle/domain'] } },
  },
});
