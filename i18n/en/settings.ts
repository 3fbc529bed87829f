export const settingsMessages = {
  errors: {},
} as const;
