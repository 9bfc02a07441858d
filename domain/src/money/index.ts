export * from './amounts';
export * from './collecting';
export * from './refusals';
export * from './schemas';
export * from './takings';
