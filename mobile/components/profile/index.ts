export { AccountOverview } from './AccountOverview';
