import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import mark from '@/assets/brand/mark.png';

export function BrandMark({ size = 96 }: { size?: number }): ReactElement {
  return <Image source={mark} accessibilityLabel="Nearpaw" style={{ width: size, height: size }} />;
}
