import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** The environment variables of extraction and generation; see docs/sources.md. */
export const contentSettingsShape = {
  LLM_BASE_URL: httpUrlSchema.optional(),
  LLM_MODEL: z.string().min(1).optional(),
  LLM_API_KEY: z.string().min(1).optional(),
  LLM_CONTEXT_TOKENS: z.coerce.number().int().min(2_048).optional(),
  TRANSCRIPTION_BASE_URL: httpUrlSchema.optional(),
  TRANSCRIPTION_MODEL: z.string().min(1).default('whisper-1'),
  TRANSCRIPTION_API_KEY: z.string().min(1).optional(),
  TRANSCRIPTION_LANGUAGE: z.string().min(1).optional(),
  VIDEO_TRUSTED_ORIGINS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin))),
  YOUTUBE_CLIENT_NAME: z.string().min(1).default('ANDROID'),
  YOUTUBE_CLIENT_VERSION: z.string().min(1).default('20.10.38'),
};
