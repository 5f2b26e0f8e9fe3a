import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RequestError } from '@/lib/api';
import { Banner } from './Banner';
import { BoneRows } from './Bone';
import { Notice } from './Notice';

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
  const retry = { label: 'Try again', onPress: () => void refetch() };
  const unreachable = error instanceof RequestError && error.status === null;
  if (data !== undefined) {
    return (
      <>
        {error && fetchStatus === 'idle' && (
          <Banner kind={unreachable ? 'offline' : 'error'} message={error.message} action={retry} />
        )}
        {empty && isEmpty(data) ? empty : children(data)}
      </>
    );
  }
  if (error && fetchStatus === 'idle') {
    return (
      <Notice
        icon={unreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone={unreachable ? 'waiting' : 'error'}
        title={unreachable ? 'Offline' : 'That didn’t load'}
        message={error.message}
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
