import type { ReactElement } from 'react';
import type { PushToggles } from '@nearpaw/domain';
import { Card, QueryView, Section, Toggle, Txt, useToasts } from '@/components/ui';
import { space, tints } from '@/constants';
import { usePushToggles, useSetPushToggle } from '@/hooks/usePushToggles';

const ROWS = {
  bookings: {
    label: 'Bookings',
    hint: 'Requests, answers and changes',
    icon: 'calendar-check-outline',
    tint: tints.teal,
  },
  messages: {
    label: 'Messages',
    hint: 'New chat messages',
    icon: 'chat-outline',
    tint: tints.blue,
  },
  reviewReminders: {
    label: 'Review reminders',
    hint: 'After a completed booking',
    icon: 'star-outline',
    tint: tints.amber,
  },
} as const;

function ToggleRow({ name, saved }: { name: keyof PushToggles; saved: PushToggles }): ReactElement {
  const toasts = useToasts();
  const { mutate, isPending, variables } = useSetPushToggle(name);
  return (
    <Toggle
      {...ROWS[name]}
      needsConnection
      value={isPending ? variables : saved[name]}
      onChange={(on) => mutate(on, { onError: ({ message }) => toasts.error(message) })}
    />
  );
}

/** A whole section of Profile, with its heading. */
export function NotificationToggles(): ReactElement {
  return (
    <Section title="Notifications">
      <QueryView query={usePushToggles()}>
        {(saved) => (
          <Card style={{ gap: space.md }}>
            <ToggleRow name="bookings" saved={saved} />
            <ToggleRow name="messages" saved={saved} />
            <ToggleRow name="reviewReminders" saved={saved} />
            <Txt variant="small" color="muted">
              Turning one off stops its alerts. You’ll still find everything under the bell.
            </Txt>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
