export const authMessages = {
  errors: {},
} as const;
