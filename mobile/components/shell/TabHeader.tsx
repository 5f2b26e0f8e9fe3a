import type { ComponentProps, ReactElement } from 'react';
import { GradientHeader } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { BellButton } from './BellButton';

type Props = Omit<ComponentProps<typeof GradientHeader>, 'avatar' | 'onBack'>;

/** The head of every tab: the user's avatar, a title, any round buttons in `right`, and the bell. */
export function TabHeader({ right, ...header }: Props): ReactElement {
  const { displayName = '', avatarUrl } = useAccount().data ?? {};
  return (
    <GradientHeader
      {...header}
      avatar={{ name: displayName, uri: avatarUrl }}
      right={
        <>
          {right}
          <BellButton />
        </>
      }
    />
  );
}
