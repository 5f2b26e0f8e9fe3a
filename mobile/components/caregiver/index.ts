export { CaregiverView } from './CaregiverView';
