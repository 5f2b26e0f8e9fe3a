export * from './checkDraft';
export * from './draft';
