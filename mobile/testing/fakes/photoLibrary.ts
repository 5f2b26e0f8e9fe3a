// Stands in for both expo-image-picker and expo-image-manipulator.
export interface LibraryPhoto {
  uri: string;
  width: number;
  height: number;
  mimeType: string;
  /** What the phone's encoder gives for it. Without it, the phone can't open the file. */
  base64?: string;
}

let choice: LibraryPhoto[] | 'denied' = [];

/** Each photo that was encoded, with the resize that was asked for. */
export const encoded: { uri: string; format: string; width?: number; height?: number }[] = [];

/** What the user will pick next. With nothing, they cancel. */
export function willPick(photos: typeof choice = []) {
  choice = photos;
  encoded.length = 0;
}

export const PermissionStatus = { DENIED: 'denied' };

export const getMediaLibraryPermissionsAsync = async () => ({
  status: choice === 'denied' ? 'denied' : 'undetermined',
});

export const launchImageLibraryAsync = async () =>
  choice.length > 0 ? { canceled: false, assets: choice } : { canceled: true, assets: null };

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(uri: string) {
    const base64 = (choice as LibraryPhoto[]).find((photo) => photo.uri === uri)?.base64;
    const size = {};
    const release = () => undefined;
    const saveAsync = async ({ format }: { format: string }) => {
      encoded.push({ uri, format, ...size });
      return { base64 };
    };
    return {
      release,
      resize: (asked: object) => Object.assign(size, asked),
      renderAsync: async () => {
        if (!base64) throw new Error('Could not load the image');
        return { release, saveAsync };
      },
    };
  },
};
