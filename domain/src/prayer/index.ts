export * from './compass';
export * from './qibla';
export * from './reminders';
export * from './settings';
export * from './times';
