import type { ReactElement } from 'react';
import type { PhotoImageProps } from './PhotoImage';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** The browser's own element: expo-image wraps it in five components, for each row of a list. */
export function PhotoImage({ uri, onError }: PhotoImageProps): ReactElement {
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      loading="lazy"
      decoding="async"
      onError={onError}
      style={COVER}
    />
  );
}
