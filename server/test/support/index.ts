export * from './client';
export * from './database';
export * from './isp';
export * from './process';
export * from './server';
