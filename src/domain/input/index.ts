export * from './dates';
export * from './fieldRules';
export * from './formValues';
export * from './identifiers';
export * from './numbers';
export * from './recordRules';
export * from './search';
