import type { ReactElement } from 'react';
import { TabHeader } from '@/components/shell';
import { Notice, Screen } from '@/components/ui';

export function ChatScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Chat" />}>
      <Notice
        icon="chat-outline"
        title="No messages yet"
        message="Conversations between owners and caregivers will show here."
      />
    </Screen>
  );
}
