export * from './formRules';
export * from './members';
export * from './signInCode';
