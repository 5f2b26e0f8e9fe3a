import type { Secrets } from './secrets';

/** A browser has no keychain, so these live in the origin's own storage. */
export const secrets: Secrets = {
  read: (name) => localStorage.getItem(`nearpaw.${name}`),
  write: (name, value) => localStorage.setItem(`nearpaw.${name}`, value),
  erase: async (name) => localStorage.removeItem(`nearpaw.${name}`),
};
