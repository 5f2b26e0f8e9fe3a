import { chosenFrom } from '../chosen';
import { buildStale } from './buildStale';
import { STEP_NAMES } from './steps';

await buildStale(chosenFrom(STEP_NAMES)).catch(({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
