export * from './accounts';
export * from './apiMock';
export * from './render';
export * from './services';
