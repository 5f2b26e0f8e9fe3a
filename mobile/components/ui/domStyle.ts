import './lean.css';
import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

type Style = StyleProp<ViewStyle | TextStyle>;

/** In react-native-web, `StyleSheet` is also the function that turns styles into CSS. */
const compile = StyleSheet as unknown as (styles: Style[]) => [string, CSSProperties | null];

/** Web only: the props that style a bare element. `base` names its classes in `lean.css`. */
export function domStyle(base: string, style: Style): { className: string; style?: CSSProperties } {
  const [classes, inline] = compile([style]);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}
