export * from './card-content';
