export * from './build-feed-queue';
export * from './feed-queue';
export * from './plan-reminders';
export * from './queue-stages';
export * from './queue-updates';
export * from './take-next-entry';
