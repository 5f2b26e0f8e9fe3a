import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_PINNED_TEXT_SCALE, MAX_TEXT_SCALE } from '@/constants';

export const TextScaleLimit = createContext(MAX_TEXT_SCALE);

/** Wraps what does not scroll. Its text grows less, or it would leave the content no room. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <TextScaleLimit value={MAX_PINNED_TEXT_SCALE}>{children}</TextScaleLimit>;
}

/** Starts afresh inside a pinned part, as a sheet that is opened from a footer must. */
export function Unpinned({ children }: { children: ReactNode }): ReactNode {
  return <TextScaleLimit value={MAX_TEXT_SCALE}>{children}</TextScaleLimit>;
}

/** True when the user's text is so large that decoration should make way for it. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > MAX_PINNED_TEXT_SCALE;
