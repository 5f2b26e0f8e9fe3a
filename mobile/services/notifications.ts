import type { InboxItem, MarkReadInput, Page, PushToggles, UnreadCounts } from '@nearpaw/domain';
import { api } from '@/lib/api';
import { pagePath } from '@/lib/paging';

const TOGGLES_PATH = '/me/notification-toggles';

export function readInbox(cursor: string | null, signal?: AbortSignal): Promise<Page<InboxItem>> {
  return api.get(pagePath('/notifications', cursor), { signal });
}

export const markInboxRead = (which: MarkReadInput): Promise<UnreadCounts> =>
  api.post('/notifications/read', which);

export const readUnread = (signal: AbortSignal): Promise<UnreadCounts> =>
  api.get('/me/unread', { signal });

export const sendPushToken = (token: string): Promise<void> =>
  api.post('/me/push-tokens', { token });

export const readPushToggles = (signal: AbortSignal): Promise<PushToggles> =>
  api.get(TOGGLES_PATH, { signal });

export const changePushToggles = (change: Partial<PushToggles>): Promise<PushToggles> =>
  api.patch(TOGGLES_PATH, change);
