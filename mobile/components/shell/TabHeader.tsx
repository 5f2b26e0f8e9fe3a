import type { ComponentProps, ReactElement } from 'react';
import { GradientHeader } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';

type Props = Omit<ComponentProps<typeof GradientHeader>, 'avatar' | 'onBack'>;

/** The head of every tab: the user's avatar, a title, and round buttons such as the bell in `right`. */
export function TabHeader(props: Props): ReactElement {
  const { displayName = '', avatarUrl } = useAccount().data ?? {};
  return <GradientHeader {...props} avatar={{ name: displayName, uri: avatarUrl }} />;
}
