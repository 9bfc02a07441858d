export * from './schemas';
export * from './taskRules';
