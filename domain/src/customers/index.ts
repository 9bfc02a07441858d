export * from './edits';
export * from './import';
export * from './refusals';
export * from './schemas';
export * from './search';
