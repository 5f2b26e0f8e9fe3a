import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStillness } from './motion';

export interface PhotoImageProps {
  uri: string;
  onError: () => void;
}

/** Covers its parent once loaded. In a recycled row it never shows the picture that it had before. */
export function PhotoImage({ uri, onError }: PhotoImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      transition={useStillness() ? 0 : 150}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
