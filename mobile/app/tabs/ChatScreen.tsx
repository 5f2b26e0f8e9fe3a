import type { ReactElement } from 'react';
import { ThreadList } from '@/components/chat';

export function ChatScreen(): ReactElement {
  return <ThreadList />;
}
