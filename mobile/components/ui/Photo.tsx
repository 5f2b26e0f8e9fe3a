import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, type IconName } from '@/constants';
import { serverUrl } from '@/lib/api';
import { Icon } from './Icon';
import { LeanView } from './lean';
import { PhotoImage } from './PhotoImage';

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
  useEffect(
    () => (failed ? onlineManager.subscribe((back) => back && setFailed(undefined)) : undefined),
    [failed],
  );
  return (
    <LeanView
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {fallback ?? <Icon name={icon} size={28} color={palette.brand} />}
      {uri && uri !== failed ? (
        <PhotoImage uri={serverUrl(uri)} onError={() => setFailed(uri)} />
      ) : null}
    </LeanView>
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
