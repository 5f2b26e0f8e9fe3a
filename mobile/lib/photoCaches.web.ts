/** A page keeps no copy of a chosen photo, and can't reach the browser's own cache. */
export const emptyPhotoCaches = (): Promise<void> => Promise.resolve();
