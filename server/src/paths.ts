import { fileURLToPath } from 'node:url';

/** This file and the server bundle both sit two folders below the package's root. */
const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot('server/migrations');
export const PHOTO_DECODER = fromRoot('server/src/photos/decoder.js');
export const DIST_DIR = fromRoot('dist');
export const WEB_DIR = fromRoot('dist/web');
