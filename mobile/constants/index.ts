export * from './metrics';
export * from './notificationLook';
export * from './palette';
export * from './roles';
export * from './symbols';
