import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '@/constants';
import { CrashGuard } from './CrashGuard';

/** Keeps one screen's crash or download from taking the navigator with it. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const waiting = (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.brand}
      style={styles.fill}
    />
  );
  return (
    <CrashGuard>
      <Suspense fallback={waiting}>{children}</Suspense>
    </CrashGuard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
