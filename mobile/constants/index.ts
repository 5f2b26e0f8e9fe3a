export * from './metrics';
export * from './palette';
export * from './roles';
export * from './symbols';
