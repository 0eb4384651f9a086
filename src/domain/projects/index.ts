export * from './labels';
export * from './search';
export * from './volume';
