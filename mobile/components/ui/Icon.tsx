import { isLoaded, loadAsync } from 'expo-font';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import glyphs from '@/assets/icons/glyphs.json';
import glyphFont from '@/assets/icons/glyphs.ttf';
import { palette, space, type IconName } from '@/constants';
import { LeanText } from './lean';

const FAMILY = 'NearpawIcons';

// Remembered, since in a browser `isLoaded` and `useFonts` read the style sheet at every call.
let fontLoaded = false;
function hasFont(): boolean {
  fontLoaded ||= isLoaded(FAMILY);
  return fontLoaded;
}

/** After a failure, the next icon to appear tries again. */
function watchFont(notify: () => void): () => void {
  if (!fontLoaded) loadAsync(FAMILY, glyphFont).then(notify, () => undefined);
  return () => undefined;
}

const glyphOf = (name: IconName): string => String.fromCodePoint(glyphs[name]);

function Glyphs({ text, style }: { text: string; style: TextStyle }): ReactElement {
  const loaded = useSyncExternalStore(watchFont, hasFont);
  return (
    <LeanText aria-hidden allowFontScaling={false} style={[style, loaded && styles.font]}>
      {loaded ? text : ''}
    </LeanText>
  );
}

interface Look {
  size?: number;
  /** A value from the tokens, such as `palette.brand`. */
  color?: string;
}

const lineOf = (size: number, color: string): TextStyle => ({
  height: size,
  fontSize: size,
  lineHeight: size,
  color,
});

/** Decoration: the control or text beside it carries the meaning. Holds its place while loading. */
export function Icon({
  name,
  size = 20,
  color = palette.text,
}: Look & { name: IconName }): ReactElement {
  return <Glyphs text={glyphOf(name)} style={{ ...lineOf(size, color), width: size }} />;
}

/** Several icons as one piece of text, which is far cheaper in a list's rows. */
export function IconRow({
  names,
  size = 20,
  color = palette.text,
}: Look & { names: IconName[] }): ReactElement {
  const style = { ...lineOf(size, color), letterSpacing: space.xs };
  return <Glyphs text={names.map(glyphOf).join('')} style={style} />;
}

const styles = StyleSheet.create({ font: { fontFamily: FAMILY, userSelect: 'none' } });
