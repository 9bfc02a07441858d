export * from './edits';
export * from './form';
export * from './import';
export * from './refusals';
export * from './schemas';
export * from './search';
