export * from './accounts';
export * from './errors';
export * from './places';
export * from './reportFields';
export * from './reports';
export * from './resources';
export * from './responses';
export { countCharacters } from './text';
export * from './tiles';
