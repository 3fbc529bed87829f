import { fileURLToPath } from 'node:url';

import express, { type RequestHandler } from 'express';

import type { Config } from '../src/config';
import { isSphinxInstalled } from '../src/extraction/speech/sphinx-recognizer';
import type { ContentProcessor } from '../src/extraction/types';
import { fakeContentProcessor, fakeSpeechRecognizer } from './fake-content-processor';

/** Serves the sample video pages under /samples. */
export const serveSamples: RequestHandler = express
  .Router()
  .use('/samples', express.static(fileURLToPath(new URL('samples', import.meta.url))));

/** Lets the video fetcher reach this server's sample pages, although their address is private. */
export function trustSamplePages(config: Config): Config {
  const origins = [`http://localhost:${config.PORT}`, `http://127.0.0.1:${config.PORT}`];
  return { ...config, VIDEO_TRUSTED_ORIGINS: [...config.VIDEO_TRUSTED_ORIGINS, ...origins] };
}

/** Keeps the real processor, unless `FAKE_CONTENT=1` or nothing can transcribe speech. */
export function selectContentProcessor(
  config: Config,
  realProcessor: ContentProcessor,
): ContentProcessor {
  if (process.env.FAKE_CONTENT === '1') {
    console.log('FAKE_CONTENT=1: every source yields the same fixed cards.');
    return fakeContentProcessor;
  }
  if (config.TRANSCRIPTION_BASE_URL || isSphinxInstalled()) return realProcessor;
  console.log(
    'ffmpeg or PocketSphinx is not installed: every recording yields a fixed transcript.',
  );
  return { ...realProcessor, ...fakeSpeechRecognizer };
}
