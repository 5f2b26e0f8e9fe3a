import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LISTING_PHOTOS, thumbnailUrl } from '@nearpaw/domain';
import { FieldFrame, Icon, Photo, StatusPill, Tap, Txt } from '@/components/ui';
import { palette, radius, space } from '@/constants';
import { useOnline } from '@/hooks/useOnline';
import type { PhotoUploads } from '@/hooks/usePhotoUploads';
import { PhotoSheet } from './PhotoSheet';
import { UploadNote } from './UploadNote';
import { UploadPreview } from './UploadPreview';

interface Props {
  /** The first is the cover. */
  urls: string[];
  onChange: (urls: string[]) => void;
  uploads: PhotoUploads;
}

/** A listing's photos, three to a row. */
export function PhotoStrip({ urls, onChange, uploads }: Props): ReactElement {
  const online = useOnline();
  // Outlasts `open`, so that the sheet keeps its words while it slides away.
  const [chosen, setChosen] = useState({ url: '', index: 0, open: false });
  const close = (): void => setChosen({ ...chosen, open: false });
  const others = urls.filter((url) => url !== chosen.url);
  const room = MAX_LISTING_PHOTOS - urls.length - uploads.pending.length;

  const makeCover = {
    icon: 'star-outline',
    title: 'Make it the cover',
    subtitle: 'Shown in search and first on your profile',
    onPress: () => {
      onChange([chosen.url, ...others]);
      close();
    },
  } as const;

  return (
    <FieldFrame
      label="Photos (optional)"
      hint={`Up to ${MAX_LISTING_PHOTOS}. Owners see the cover in search. Tap a photo to make it the cover or remove it.`}
    >
      <View style={styles.grid}>
        {urls.map((url, index) => (
          <Tap
            key={url}
            label={`Photo ${index + 1} of ${urls.length}${index === 0 ? ', cover' : ''}`}
            style={styles.cell}
            onPress={() => setChosen({ url, index, open: true })}
          >
            <Photo uri={thumbnailUrl(url)} icon="image-outline" style={styles.tile} />
            {index === 0 && (
              <View style={styles.cover}>
                <StatusPill label="Cover" tone="brand" />
              </View>
            )}
          </Tap>
        ))}
        {uploads.pending.map((upload) => (
          <Tap
            key={upload.id}
            label={upload.failure ? 'Remove the photo that didn’t upload' : 'Cancel this upload'}
            style={styles.cell}
            onPress={() => uploads.drop([upload])}
          >
            <UploadPreview upload={upload} style={styles.tile} />
            <View style={styles.cancel}>
              <Icon name="close" color={palette.onBrand} />
            </View>
          </Tap>
        ))}
        {room > 0 && (
          <Tap
            label="Add photos"
            disabled={!online}
            style={styles.cell}
            onPress={() => void uploads.choose(room)}
          >
            <View style={[styles.tile, styles.add]}>
              <Icon name="camera-plus-outline" size={28} color={palette.brand} />
              <Txt variant="small" color="brand" bold center>
                Add
              </Txt>
            </View>
          </Tap>
        )}
      </View>
      <UploadNote uploads={uploads} />
      <PhotoSheet
        open={chosen.open}
        onClose={close}
        title={chosen.index === 0 ? 'Cover photo' : `Photo ${chosen.index + 1}`}
        other={chosen.index === 0 ? undefined : makeCover}
        onRemove={() => onChange(others)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  tile: { flex: 1, borderRadius: radius.md },
  cover: { position: 'absolute', left: space.sm + space.xxs, bottom: space.sm + space.xxs },
  cancel: { position: 'absolute', right: space.sm, top: space.sm },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.brand,
    backgroundColor: palette.brandTint,
  },
});
