import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ThreadView } from '@/components/chat';
import type { StackRoutes } from '@/lib/routes';

type Props = NativeStackScreenProps<StackRoutes, 'Thread'>;

export function ThreadScreen({ route }: Props): ReactElement {
  const { id } = route.params;
  // Keyed, so that words typed for one person are never left in another's send box.
  return <ThreadView key={id} id={id} />;
}
