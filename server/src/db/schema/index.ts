export * from './accounts';
export * from './bookings';
export * from './caregivers';
export * from './pets';
export * from './photos';
export * from './search';
