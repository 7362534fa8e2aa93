export * from './accounts';
export * from './campus';
export * from './money';
export * from './reports';
export * from './roster';
export * from './schools';
export * from './session';
export * from './tickets';
