import type { ReactElement } from 'react';
import { thumbnailUrl } from '@nearpaw/domain';
import { palette, radius, type IconName } from '@/constants';
import { Emblem } from './Emblem';
import { Icon } from './Icon';
import { Photo } from './Photo';

interface Props {
  name: string;
  uri?: string | null;
  /** In place of the initial, such as a pet's type. */
  icon?: IconName;
  size?: number;
  /** For use on the gradient. */
  ringed?: boolean;
}

export function Avatar({ name, uri, icon, size = 44, ringed }: Props): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <Photo
      uri={uri && thumbnailUrl(uri)}
      style={[
        { width: size, height: size, borderRadius: radius.pill },
        ringed && { borderWidth: 2, borderColor: palette.onBrand },
      ]}
      fallback={
        icon ? (
          <Icon name={icon} size={size * 0.55} color={palette.brand} />
        ) : (
          <Emblem
            text={initial.toUpperCase()}
            color="brandDark"
            bold
            allowFontScaling={false}
            style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
          />
        )
      }
    />
  );
}
