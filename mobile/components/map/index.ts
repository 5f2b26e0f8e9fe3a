export { AreaMap } from './AreaMap';
export { PinMap } from './PinMap';
export type { PricePin } from './pinStacks';
export { ResultsMap } from './ResultsMap';
