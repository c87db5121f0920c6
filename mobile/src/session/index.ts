export * from './account';
export * from './parseStoredJson';
export * from './serverFeatures';
export * from './sessionStore';
export * from './userStorage';
