import type { PhotoReply } from '@nearpaw/domain';
import { api } from '@/lib/api';

/** Gives the photo's address, which a form must save within a day. */
export const sendPhoto = async (bytes: ArrayBuffer, signal: AbortSignal): Promise<string> =>
  (await api.post<PhotoReply>('/photos', bytes, { signal })).url;
