export const liveMessages = {
  errors: {},
} as const;
