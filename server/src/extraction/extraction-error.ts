export const FAILURE_CODES = [
  'not_enough_content',
  'generation_failed',
  'generator_unavailable',
  'file_unreadable',
  'image_too_large',
  'text_unreadable',
  'pdf_password_protected',
  'no_transcript',
  'video_blocked',
  'video_unavailable',
  'video_unreachable',
  'url_not_allowed',
  'speech_unclear',
  'transcription_unavailable',
  'upload_incomplete',
  'processing_failed',
] as const;
export type FailureCode = (typeof FAILURE_CODES)[number];

/** A failure with a known cause. It fails the source at once; any other error retries the job. */
export class ExtractionError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ExtractionError';
  }
}
