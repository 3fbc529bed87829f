import { build } from 'esbuild';

import manifest from '../package.json';

// The domain package is a devDependency, so it is bundled; runtime dependencies are not.
await build({
  entryPoints: {
    main: 'src/main.ts',
    migrate: 'src/migrate.ts',
    moderate: 'src/moderate.ts',
    'card-file-thread': 'src/extraction/threads/card-file-thread.ts',
    'document-thread': 'src/extraction/threads/document-thread.ts',
    'generation-thread': 'src/extraction/threads/generation-thread.ts',
    'recognition-thread': 'src/extraction/threads/recognition-thread.ts',
    'transcript-thread': 'src/extraction/threads/transcript-thread.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  preserveSymlinks: true,
  external: Object.keys(manifest.dependencies),
  logLevel: 'info',
});
