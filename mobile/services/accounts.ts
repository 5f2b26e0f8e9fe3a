import type { Account, AccountInput, SignedIn, SignInInput } from '@nearpaw/domain';
import { api } from '@/lib/api';

export const openSession = (input: SignInInput): Promise<SignedIn> =>
  api.post('/auth/session', input);

export const closeSession = (): Promise<void> => api.delete('/auth/session');

export const readAccount = (signal: AbortSignal): Promise<Account> => api.get('/me', { signal });

export const changeAccount = (input: AccountInput): Promise<Account> => api.patch('/me', input);
