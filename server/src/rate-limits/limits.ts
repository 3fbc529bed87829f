const MINUTE = 60;
const HOUR = 60 * MINUTE;

/**
 * `points` requests per `duration` seconds. The limits by address leave room for 300 people behind
 * one router, and nothing that a signed-in user does is counted by address.
 */
export const RATE_LIMITS = {
  signUpByAddress: { points: 1_000, duration: HOUR },
  signInByAddress: { points: 3_000, duration: 15 * MINUTE },
  signInByEmailAndAddress: { points: 10, duration: 15 * MINUTE },
  signInByEmail: { points: 100, duration: HOUR },
  resetCodeByAddress: { points: 600, duration: HOUR },
  resetCodeByEmail: { points: 5, duration: HOUR },

  // By user id.
  reauthentication: { points: 10, duration: 15 * MINUTE },
  dataExport: { points: 5, duration: HOUR },
  import: { points: 200, duration: HOUR },
  deckTransfer: { points: 60, duration: HOUR },
  creation: { points: 2_000, duration: HOUR },
  socialAction: { points: 600, duration: HOUR },
  upload: { points: 300, duration: HOUR },
  search: { points: 180, duration: MINUTE },
  message: { points: 120, duration: MINUTE },
  liveSessionStart: { points: 10, duration: MINUTE },
  liveCommand: { points: 120, duration: MINUTE },
  groupInvitation: { points: 200, duration: HOUR },
  report: { points: 20, duration: HOUR },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
