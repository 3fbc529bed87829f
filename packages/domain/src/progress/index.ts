export * from './achievements';
export * from './daily-summary';
export * from './local-date';
export * from './mastery';
export * from './progress-summary';
export * from './ranking';
export * from './streak';
export * from './xp';
