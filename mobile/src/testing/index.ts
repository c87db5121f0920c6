export * from './accounts';
export * from './apiMock';
export * from './controls';
export * from './render';
export * from './services';
