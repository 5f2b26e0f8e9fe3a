import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { InViewContext } from '@/components/ui';
import { palette } from '@/constants';
import { CrashGuard } from './CrashGuard';

/** Keeps one screen's crash or download from taking the navigator with it. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const inView = useIsFocused();
  const waiting = (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.brand}
      style={styles.fill}
    />
  );
  return (
    <InViewContext value={inView}>
      <CrashGuard>
        <Suspense fallback={waiting}>{children}</Suspense>
      </CrashGuard>
    </InViewContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
