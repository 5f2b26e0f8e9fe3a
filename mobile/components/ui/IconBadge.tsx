import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, tones, type IconName, type Tint } from '@/constants';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  tint?: Tint;
  size?: number;
  round?: boolean;
}

/** An icon on its tinted ground. */
export function IconBadge({ icon, tint = tones.brand, size = 44, round }: Props): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? radius.pill : radius.md,
        backgroundColor: tint.ground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tint.ink} />
    </View>
  );
}
