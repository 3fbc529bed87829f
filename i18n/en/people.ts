export const peopleMessages = {
  errors: {},
} as const;
