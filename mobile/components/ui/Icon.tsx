import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import glyphs from '@/assets/icons/glyphs.json';
import glyphFont from '@/assets/icons/glyphs.ttf';
import { palette, type IconName } from '@/constants';

const FONT = { NearpawIcons: glyphFont };

interface Props {
  name: IconName;
  size?: number;
  /** A value from the tokens, such as `palette.brand`. */
  color?: string;
}

/** Decoration: the control or text beside it carries the meaning. Holds its place while loading. */
export function Icon({ name, size = 20, color = palette.text }: Props): ReactElement {
  const [loaded] = useFonts(FONT);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        { width: size, height: size, fontSize: size, lineHeight: size, color, userSelect: 'none' },
        loaded && { fontFamily: 'NearpawIcons' },
      ]}
    >
      {loaded ? String.fromCodePoint(glyphs[name]) : ''}
    </Text>
  );
}
