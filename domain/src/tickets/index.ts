export * from './access';
export * from './moves';
export * from './photos';
export * from './schemas';
export * from './timeline';
