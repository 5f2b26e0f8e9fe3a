import { useEffect, useEffectEvent } from 'react';
import type { ServerFrame } from '@nearpaw/domain';
import { live } from '@/lib/live';

/** Hears every frame while mounted. `ready` means that some may have been missed: catch up. */
export function useLiveFrames(handler: (frame: ServerFrame) => void): void {
  const hear = useEffectEvent(handler);
  useEffect(() => live.listen((frame) => hear(frame)), []);
}
