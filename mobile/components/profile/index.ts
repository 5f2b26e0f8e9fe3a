export { AccountOverview } from './AccountOverview';
export { DeletionView } from './DeletionView';
export { ProfileForm } from './ProfileForm';
