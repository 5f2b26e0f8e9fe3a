import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { InboxItem } from '@nearpaw/domain';
import type { PushGateway } from '@/lib/pushGateway';
import { sendPushToken } from '@/services/notifications';
import { useLiveFrames } from './useLiveFrames';

/** Hears what is pushed, and registers this device each time the server is reached until it works. */
export function usePushGateway(gateway: PushGateway, handler: (item: InboxItem) => void): void {
  const hear = useEffectEvent(handler);
  useEffect(() => gateway.onMessage((item) => hear(item)), [gateway]);

  const { mutate, isSuccess } = useMutation({
    mutationFn: async () => sendPushToken(await gateway.register()),
  });
  useLiveFrames(({ type }) => {
    if (type === 'ready' && !isSuccess) mutate();
  });
}
