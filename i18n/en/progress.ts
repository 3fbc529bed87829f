export const progressMessages = {
  errors: {},
} as const;
