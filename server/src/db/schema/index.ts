export * from './accounts';
export * from './bookings';
export * from './caregivers';
export * from './payments';
export * from './pets';
export * from './photos';
export * from './search';
export * from './standInProcessor';
