import { useToasts } from '@/components/ui';
import { notificationLook } from '@/constants';
import { useLiveBookings } from '@/hooks/useBookings';
import { useLiveInbox, useNotificationSubjects } from '@/hooks/useInbox';
import { usePushGateway } from '@/hooks/usePushGateway';
import type { PushGateway } from '@/lib/pushGateway';

/** Keeps bookings and counts fresh on every screen, and shows what is pushed as a banner. */
export function LiveUpdates({ pushGateway }: { pushGateway: PushGateway }): null {
  const toasts = useToasts();
  const { alreadyShown, open } = useNotificationSubjects();
  useLiveBookings();
  useLiveInbox();
  usePushGateway(pushGateway, (item) => {
    if (alreadyShown(item)) return;
    const { kind, title, body } = item;
    toasts.news({
      ...notificationLook[kind],
      message: title,
      detail: body,
      onOpen: () => open(item),
    });
  });
  return null;
}
