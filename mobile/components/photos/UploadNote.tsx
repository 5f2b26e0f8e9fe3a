import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';

const HOW_TO_ALLOW = Platform.select({
  android: 'In Settings, open Permissions and allow Nearpaw to use your photos.',
  default: 'In Settings, open Photos and allow Nearpaw to use them.',
});

/** What went wrong with the chosen photos, and what to do about it. */
export function UploadNote({ uploads }: { uploads: PhotoUploads }): ReactElement {
  const { problem, pending, retry } = uploads;
  const failed = pending.filter(({ failure }) => failure);
  const failure = failed[0]?.failure;
  return (
    <>
      {problem === 'denied' ? (
        // A browser never refuses: its file chooser has no permission.
        <Banner
          kind="warning"
          title="Photo access is off"
          message={HOW_TO_ALLOW}
          action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
        />
      ) : (
        problem && <Banner kind="error" message={problem.message} />
      )}
      {failure ? (
        <Banner
          kind="error"
          title={`${failed.length > 1 ? `${failed.length} photos` : 'The photo'} didn’t upload`}
          message={failure}
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : null}
    </>
  );
}
