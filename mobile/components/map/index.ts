export { AreaMap } from './AreaMap';
export { PinMap } from './PinMap';
export { ResultsMap } from './ResultsMap';
