export { PlaceField, type PlaceFieldHandle } from './PlaceField';
