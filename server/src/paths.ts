import { fileURLToPath } from 'node:url';

/** This file and the server bundle both sit two folders below the package's root. */
const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('server/migrations');
export const DIST_DIR = fromRoot('dist');
export const WEB_DIR = fromRoot('dist/web');
