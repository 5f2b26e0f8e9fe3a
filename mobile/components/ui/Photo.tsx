import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, type IconName } from '@/constants';
import { serverUrl } from '@/lib/api';
import { Icon } from './Icon';
import { useStillness } from './motion';

interface Props {
  /** A whole address, or a path from the server. */
  uri?: string | null;
  /** Left out where the picture is decoration. */
  label?: string;
  /** Drawn while the picture loads, and when there is none or it fails. */
  icon?: IconName;
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Photo({ uri, label, icon = 'paw', fallback, style }: Props): ReactElement {
  const [failed, setFailed] = useState<string>();
  const still = useStillness();
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {fallback ?? <Icon name={icon} size={28} color={palette.brand} />}
      {uri && uri !== failed ? (
        <Image
          source={{ uri: serverUrl(uri) }}
          recyclingKey={uri}
          accessibilityLabel=""
          transition={still ? 0 : 150}
          onError={() => setFailed(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.brandHalo,
  },
});
