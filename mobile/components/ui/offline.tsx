import { createContext, use, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { OfflineError } from '@/lib/api';
import { Banner } from './Banner';

/** False under a screen that is mounted but covered, or on another tab. */
export const InViewContext = createContext(true);

interface BannerProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows only while offline, and only on the screen in view, so that it is announced once. */
export function OfflineBanner(props: BannerProps): ReactNode {
  const online = useOnline();
  return !online && use(InViewContext) && <Banner kind="offline" {...props} />;
}

interface FailureProps {
  error: Error;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says that data on screen could not be refreshed, unless the Offline banner is the reason. */
export function RefreshFailure({ error, onRetry, style }: FailureProps): ReactNode {
  if (!useOnline() || error instanceof OfflineError) return null;
  const action = { label: 'Try again', onPress: onRetry };
  return <Banner kind="error" message={error.message} action={action} style={style} />;
}
