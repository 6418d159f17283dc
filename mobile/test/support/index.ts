export * from './device';
export * from './records';
export * from './renderApp';
export * from './testServer';
