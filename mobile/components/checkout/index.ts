export { BookButton } from './BookButton';
export { PriceBreakdown } from './PriceBreakdown';
export { RequestView } from './RequestView';
export { StayFields } from './StayFields';
