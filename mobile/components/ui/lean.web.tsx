import type { ReactElement } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';
import { domStyle } from './domStyle';

/*
 * react-native-web sorts through some 150 possible props at every render of a `View` or `Text`.
 * These are bare elements while their props are the plain ones, and otherwise the real thing.
 */

const hasAny = (props: object): boolean => Object.keys(props).length > 0;

export function LeanView(props: ViewProps): ReactElement {
  'use no memo';
  const { style, children, role, 'aria-label': label, 'aria-hidden': hidden, ...others } = props;
  // Other roles can call for another element.
  if (hasAny(others) || (role && role !== 'group')) return <View {...props} />;
  return (
    <div role={role} aria-label={label} aria-hidden={hidden} {...domStyle('lean-view', style)}>
      {children}
    </div>
  );
}

export function LeanText(props: TextProps): ReactElement {
  'use no memo';
  // A browser scales text by zooming, so the two limits on scaling mean nothing here.
  const { allowFontScaling: _allow, maxFontSizeMultiplier: _most, ...webProps } = props;
  const { style, children, 'aria-hidden': hidden, numberOfLines, ...others } = webProps;
  if (hasAny(others) || (numberOfLines ?? 0) > 2) return <Text {...props} />;
  const base = numberOfLines ? `lean-text lean-lines-${numberOfLines}` : 'lean-text';
  return (
    <span aria-hidden={hidden} {...domStyle(base, style)}>
      {children}
    </span>
  );
}
