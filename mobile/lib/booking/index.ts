export * from './checkout';
export * from './petChoice';
export * from './wallStay';
export * from './wording';
