export * from './actionTime';
export * from './calendar';
export * from './digits';
export * from './fields';
export * from './geo';
export * from './paging';
export * from './refusal';
