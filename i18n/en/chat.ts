export const chatMessages = {
  errors: {},
} as const;
