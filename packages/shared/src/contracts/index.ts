export * from './errors';
export * from './resources';
