export * from './schemas';
export * from './steps';
