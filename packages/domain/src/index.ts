export * from './cards';
export * from './credentials';
export * from './enums';
export * from './feed';
export * from './limits';
export * from './progress';
export * from './study';
