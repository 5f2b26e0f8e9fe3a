import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, palette, shadow } from '@/constants';

/** Fills a phone, and stays a centred phone-width column on anything wider. */
export function PhoneColumn({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.surround}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center', backgroundColor: palette.brandHalo },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.page,
    ...shadow.raised,
  },
});
