export * from './formRules';
export * from './signInCode';
