export const OFFLINE_NOTE = 'Messages will wait, and be sent later.';
