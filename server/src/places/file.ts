import { join } from 'node:path';
import { DIST_DIR } from '../paths';

export const GAZETTEER_FILE = join(DIST_DIR, 'gazetteer.bin');
