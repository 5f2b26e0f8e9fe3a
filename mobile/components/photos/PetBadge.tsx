import type { ReactElement } from 'react';
import { thumbnailUrl, type PetKind } from '@nearpaw/domain';
import { IconBadge, Photo } from '@/components/ui';
import { petIcon, radius } from '@/constants';

interface Props {
  type: PetKind;
  photoUrl?: string | null;
  size?: number;
}

/** A pet's photo at the head of a row, or else the icon of its type. */
export function PetBadge({ type, photoUrl, size = 44 }: Props): ReactElement {
  return (
    <Photo
      uri={photoUrl && thumbnailUrl(photoUrl)}
      fallback={<IconBadge icon={petIcon[type]} size={size} />}
      style={{ width: size, height: size, borderRadius: radius.md }}
    />
  );
}
