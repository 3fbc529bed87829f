export const libraryMessages = {
  errors: {},
} as const;
