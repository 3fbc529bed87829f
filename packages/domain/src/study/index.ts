export { normalizeAnswer } from './answer-normalization';
export * from './apply-review';
export * from './grading';
export * from './review-state';
export * from './scheduling';
export * from './shuffle';
export * from './suspension-offer';
export { normalizeSearchText } from './text-normalization';
export * from './typed-answer';
