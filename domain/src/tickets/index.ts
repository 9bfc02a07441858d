export * from './moves';
export * from './schemas';
