import { use, type ReactElement } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { palette, typeScale, type ColorName } from '@/constants';
import { LeanText } from './lean';
import { TextScaleLimit } from './textScale';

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
    <LeanText
      maxFontSizeMultiplier={use(TextScaleLimit)}
      {...text}
      style={[styles[variant], inks[color], bold && styles.bold, center && styles.center, style]}
    />
  );
}

// In a browser these become classes once, where a plain object is converted at every render.
const styles = StyleSheet.create({
  ...typeScale,
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
const inks = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);
