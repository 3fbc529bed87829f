import { afterEach, expect, it, vi } from 'vitest';

import { loadDevConfig } from '../../dev/environment';
import { createContentProcessor } from './content-processor';
import { createThreadPools } from './threads/thread-pools';

afterEach(() => vi.unstubAllEnvs());

it('refuses a recording when there is neither an endpoint nor PocketSphinx', async () => {
  vi.stubEnv('PATH', '');
  const config = loadDevConfig({ TRANSCRIPTION_BASE_URL: undefined });

  const processor = createContentProcessor(config, createThreadPools());

  await expect(processor.splitRecording('lecture.aac')).rejects.toMatchObject({
    code: 'transcription_unavailable',
  });
});
