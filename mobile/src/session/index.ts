export * from './account';
export * from './serverFeatures';
export * from './sessionStore';
export * from './userStorage';
