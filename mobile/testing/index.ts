export * from './app';
export * from './crashes';
export * from './outage';
export * from './server';
