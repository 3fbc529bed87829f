export const feedMessages = {
  errors: {},
} as const;
