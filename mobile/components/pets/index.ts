export { PetForm } from './PetForm';
export { PetList } from './PetList';
export { SavedPetForm } from './SavedPetForm';
