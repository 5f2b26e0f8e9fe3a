export * from './filters';
export * from './household';
export * from './link';
export * from './query';
export * from './wording';
