export const importMessages = {
  errors: {},
} as const;
