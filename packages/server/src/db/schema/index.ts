export * from './accounts';
export * from './cameras';
export * from './events';
export * from './limits';
export * from './places';
export * from './votes';
