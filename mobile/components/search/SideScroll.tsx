import type { ComponentProps, ReactNode, RefAttributes } from 'react';
import { Platform, ScrollView } from 'react-native';

/** A row that scrolls sideways. It keeps its bar in a browser, since a mouse can't swipe. */
export function SideScroll(
  props: ComponentProps<typeof ScrollView> & RefAttributes<ScrollView>,
): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
