export const groupsMessages = {
  errors: {},
} as const;
