export { ListingView } from './ListingView';
