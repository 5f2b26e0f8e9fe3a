import type { ServerInfo } from '@nearpaw/domain';
import { api } from '@/lib/api';

export const readServerInfo = (signal: AbortSignal): Promise<ServerInfo> =>
  api.get('/server-info', { signal });
