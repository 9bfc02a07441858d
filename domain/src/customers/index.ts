export * from './edits';
export * from './refusals';
export * from './schemas';
export * from './search';
