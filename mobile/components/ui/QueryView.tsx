import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { isUnreachable, NOT_KEPT } from '@/lib/api';
import { BoneRows } from './Bone';
import { Notice } from './Notice';
import { RefreshFailure } from './offline';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  /** Bones in the shape of the content; rows by default. */
  loading?: ReactNode;
  /** Shown when `isEmpty`, which by default means an empty array. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

const isEmptyList = (data: unknown): boolean => Array.isArray(data) && data.length === 0;

/** Every state of a query. Data that is already here stays on screen when a refresh fails. */
export function QueryView<Data>({
  query: { data, error, fetchStatus, refetch },
  loading = <BoneRows />,
  empty,
  isEmpty = isEmptyList,
  children,
}: Props<Data>): ReactElement {
  const online = useOnline();
  const retry = { label: 'Try again', onPress: () => void refetch() };
  const failure = fetchStatus === 'idle' ? error : null;
  if (data !== undefined) {
    return (
      <>
        {failure && <RefreshFailure error={failure} onRetry={retry.onPress} />}
        {empty && isEmpty(data) ? empty : children(data)}
      </>
    );
  }
  if (!online || isUnreachable(failure)) {
    return (
      <Notice
        icon="cloud-off-outline"
        tone="waiting"
        title={online ? 'No connection' : 'Not saved on this device'}
        message={online ? failure?.message : NOT_KEPT}
        action={retry}
      />
    );
  }
  if (failure) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        title="That didn’t load"
        message={failure.message}
        action={retry}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {loading}
    </View>
  );
}
