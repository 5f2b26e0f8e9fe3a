import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Thread } from '@nearpaw/domain';
import { Button, useToasts } from '@/components/ui';
import { useStartThread, useThreads } from '@/hooks/useThreads';

interface Props {
  userId: string;
  compact?: boolean;
}

/** Opens the thread with this person. Only starting one needs a connection. */
export function MessageButton({ userId, compact }: Props): ReactElement {
  const navigation = useNavigation();
  const toasts = useToasts();
  const known = useThreads().data?.find(({ other }) => other.id === userId);
  const start = useStartThread();
  const open = ({ id }: Thread): void => navigation.navigate('Thread', { id });
  const onError = ({ message }: Error): void => toasts.error(message);
  return (
    <Button
      compact={compact}
      variant="secondary"
      icon="chat-outline"
      label="Message"
      busy={start.isPending}
      needsConnection={!known}
      onPress={() => (known ? open(known) : start.mutate(userId, { onSuccess: open, onError }))}
    />
  );
}
