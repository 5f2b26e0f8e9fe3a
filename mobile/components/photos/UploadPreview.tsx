import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Photo } from '@/components/ui';
import { palette } from '@/constants';
import type { Upload } from '@/hooks/usePhotoUploads';

/** A photo that is on its way or has failed, dimmed so that it isn't taken for a saved one. */
export function UploadPreview(props: {
  upload: Upload;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { photo, failure } = props.upload;
  return (
    <View aria-hidden style={[styles.frame, props.style]}>
      <Photo uri={photo.uri} icon="image-outline" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.veil]}>
        {failure ? (
          <Icon name="alert-circle-outline" size={28} color={palette.onBrand} />
        ) : (
          <ActivityIndicator color={palette.onBrand} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  veil: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
});
