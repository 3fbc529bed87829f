export type GenerationErrorCode = 'insufficient_cards' | 'model_unavailable';

/** A generation failure that the user is told about. `message` contains no study text. */
export class GenerationError extends Error {
  constructor(
    readonly code: GenerationErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'GenerationError';
  }
}
