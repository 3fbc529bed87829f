export * from './cards';
export * from './credentials';
export * from './enums';
export * from './feed';
export * from './limits';
export * from './names';
export * from './progress';
export * from './study';
