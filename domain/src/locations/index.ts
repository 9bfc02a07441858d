export * from './schemas';
export * from './taskRules';
export * from './coordinates';
