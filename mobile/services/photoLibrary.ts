import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { PHOTO_SIDE_PX } from '@nearpaw/domain';

const JPEG_QUALITY = 0.9;

/**
 * On iOS the picker answers before it slides away. A sheet that is closed under it meanwhile is
 * not dismissed, and stays on unseen, taking every touch.
 */
const PICKER_LEAVES_MS = 600;

/** As a JPEG, their clear parts would turn black. */
const MAY_BE_CLEAR = /png|gif|webp|svg/;

export type ChosenPhoto = Pick<Picker.ImagePickerAsset, 'uri' | 'width' | 'height' | 'mimeType'>;

/**
 * Opens the system's picker, which hands over only what is chosen. It needs no permission, so none
 * is asked for, but a refusal in Settings or by a device policy is respected.
 */
export async function choosePhotos(limit: number): Promise<ChosenPhoto[] | 'denied'> {
  const { status } = await Picker.getMediaLibraryPermissionsAsync();
  if (status === Picker.PermissionStatus.DENIED) return 'denied';
  const { assets } = await Picker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  if (Platform.OS === 'ios') await new Promise((gone) => setTimeout(gone, PICKER_LEAVES_MS));
  return assets ?? [];
}

/** A plain loop: `Uint8Array.from` would first list millions of one-letter strings. */
function bytesOf(base64: string): ArrayBuffer {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes.buffer;
}

/** Whatever the phone can open, HEIC included, as a JPEG or PNG of the size that is stored. */
export async function shrinkPhoto(photo: ChosenPhoto): Promise<ArrayBuffer> {
  const { uri, width, height, mimeType = '' } = photo;
  const editor = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > PHOTO_SIDE_PX) {
      editor.resize(width > height ? { width: PHOTO_SIDE_PX } : { height: PHOTO_SIDE_PX });
    }
    const image = await editor.renderAsync();
    const format = MAY_BE_CLEAR.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    const { base64 = '' } = await image
      .saveAsync({ format, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
    return bytesOf(base64);
  } finally {
    editor.release();
  }
}
