export * from './identifiers';
export * from './notifications';
export * from './organisation';
export * from './refusals';
export * from './roles';
export * from './signIn';
export * from './staff';
