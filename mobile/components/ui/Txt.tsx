import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, palette, typeScale, type ColorName } from '@/constants';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
}

export function Txt({
  variant = 'body',
  color = 'text',
  bold,
  center,
  style,
  ...text
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...text}
      style={[
        typeScale[variant],
        { color: palette[color] },
        bold && { fontWeight: '700' },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
