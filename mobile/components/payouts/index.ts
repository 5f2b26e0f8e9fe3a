export { PayoutsView } from './PayoutsView';
