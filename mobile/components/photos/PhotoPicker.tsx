import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, IconBadge, Tap, Txt } from '@/components/ui';
import { palette, radius, space, type IconName } from '@/constants';
import { useOnline } from '@/hooks/useOnline';
import { usePhotoUploads, type UploadStatus } from '@/hooks/usePhotoUploads';
import { PhotoSheet } from './PhotoSheet';
import { UploadNote } from './UploadNote';
import { UploadPreview } from './UploadPreview';

const SIZE = 96;
const ON_BRAND = { ink: palette.onBrand, ground: palette.brand };

interface Props {
  /** An address from the server. */
  value: string | null;
  /** Called once a new photo has arrived on the server, or with null when it is removed. */
  onChange: (url: string | null) => void;
  /** A state setter. Give its value to `savingWithPhoto`, so that Save waits for an upload. */
  onStatus?: (status: UploadStatus) => void;
  /** Drawn while there is no photo. */
  icon?: IconName;
}

/** One round photo: a person's or a pet's. */
export function PhotoPicker({ value, onChange, onStatus, icon = 'account' }: Props): ReactElement {
  const uploads = usePhotoUploads(onChange);
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const { pending, status } = uploads;
  const [upload] = pending;
  useEffect(() => onStatus?.(status), [onStatus, status]);

  // The sheet closes afterwards, since iOS can't open the picker over a modal that is leaving.
  async function choose(): Promise<void> {
    await uploads.choose(1, upload);
    setOpen(false);
  }

  const filled = Boolean(value ?? upload);
  const label = status === 'sending' ? 'Uploading…' : filled ? 'Change photo' : 'Add a photo';
  return (
    <View style={styles.frame}>
      <Tap
        label={label}
        disabled={!online && !filled}
        style={styles.tap}
        onPress={() => (filled ? setOpen(true) : void choose())}
      >
        <View>
          {upload ? (
            <UploadPreview upload={upload} style={styles.round} />
          ) : (
            <Avatar name="" uri={value} icon={icon} size={SIZE} />
          )}
          <View style={styles.badge}>
            <IconBadge round icon="camera" size={28} tint={ON_BRAND} />
          </View>
        </View>
        <Txt variant="small" color="brand" bold aria-live="polite">
          {label}
        </Txt>
      </Tap>
      <UploadNote uploads={uploads} />
      <PhotoSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Photo"
        other={{
          icon: 'image-plus',
          title: 'Choose another photo',
          subtitle: 'From the photos on this device',
          needsConnection: true,
          onPress: () => void choose(),
        }}
        onRemove={() => (upload ? uploads.drop() : onChange(null))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  tap: { alignSelf: 'center', alignItems: 'center', gap: space.xs },
  round: { width: SIZE, height: SIZE, borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    right: -space.xxs,
    bottom: -space.xxs,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
});
