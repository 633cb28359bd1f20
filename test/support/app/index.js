export * from './apiResults';
export * from './clock';
export * from './documents';
export * from './launchApp';
export * from './queries';
export * from './userActions';
