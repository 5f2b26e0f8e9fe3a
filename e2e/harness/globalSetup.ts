import { buildStale } from '../../scripts/build/buildStale';

/** Builds before the first file starts, where progress shows and no time-out runs. */
export default (): Promise<void> => buildStale();
