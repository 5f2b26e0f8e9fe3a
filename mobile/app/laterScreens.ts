// Screens that the first search doesn't need. The web twin loads each when it is first shown.
export { CaregiverScreen } from './CaregiverScreen';
