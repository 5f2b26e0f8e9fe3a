import type { ComponentProps, ReactElement } from 'react';
import { GradientHeader } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { BellButton } from './BellButton';

type Props = Omit<ComponentProps<typeof GradientHeader>, 'avatar' | 'onBack' | 'right'>;

/** The head of every tab: the user's avatar, a title and the bell. */
export function TabHeader(props: Props): ReactElement {
  const { displayName = '', avatarUrl } = useAccount().data ?? {};
  const avatar = { name: displayName, uri: avatarUrl };
  return <GradientHeader {...props} avatar={avatar} right={<BellButton />} />;
}
