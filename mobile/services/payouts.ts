import type { Payouts } from '@nearpaw/domain';
import { api, serverUrl } from '@/lib/api';
import { openOutside } from '@/lib/openOutside';

export function readPayouts(cursor: string | null, signal: AbortSignal): Promise<Payouts> {
  const after = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
  return api.get(`/me/payouts${after}`, { signal });
}

export const openPayoutSetUp = (): Promise<void> =>
  openOutside(async () => serverUrl((await api.post<{ url: string }>('/me/payouts/link')).url));
