export * from './schools';
export * from './session';
