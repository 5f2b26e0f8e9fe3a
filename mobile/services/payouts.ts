import type { Payouts } from '@nearpaw/domain';
import { api, serverUrl } from '@/lib/api';
import { openOutside } from '@/lib/openOutside';
import { pagePath } from '@/lib/paging';

export function readPayouts(cursor: string | null, signal: AbortSignal): Promise<Payouts> {
  return api.get(pagePath('/me/payouts', cursor), { signal });
}

export const openPayoutSetUp = (): Promise<void> =>
  openOutside(async () => serverUrl((await api.post<{ url: string }>('/me/payouts/link')).url));
