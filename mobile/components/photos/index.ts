export { PetBadge } from './PetBadge';
export { PhotoPicker } from './PhotoPicker';
export { PhotoStrip } from './PhotoStrip';
export { savingWithPhoto } from './savingWithPhoto';
