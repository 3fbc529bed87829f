export interface Clock {
  now(): Date;
  /** For durations: unaffected by changes to the phone's date and time. */
  getMonotonicMilliseconds(): number;
}

export const deviceClock: Clock = {
  now: () => new Date(),
  getMonotonicMilliseconds: () => performance.now(),
};
