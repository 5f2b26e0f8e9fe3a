import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where expo-image-picker and expo-image-manipulator leave a copy of each chosen photo. */
const FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** Removes the app's copies of the photos that it has shown or sent. */
export async function emptyPhotoCaches(): Promise<void> {
  await Image.clearDiskCache();
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
