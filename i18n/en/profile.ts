export const profileMessages = {
  errors: {},
} as const;
