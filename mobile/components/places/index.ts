export { PlaceField, type PlaceFieldHandle } from './PlaceField';
export { RadiusControls } from './RadiusControls';
