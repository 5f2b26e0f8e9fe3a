import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { GroupHeading } from './GroupHeading';

/** A part of a screen under its small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <GroupHeading>{title}</GroupHeading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.xs } });
