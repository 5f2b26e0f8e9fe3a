import type {
  Account,
  AccountInput,
  DeletionOutlook,
  SignedIn,
  SignInInput,
} from '@nearpaw/domain';
import { api } from '@/lib/api';

export const openSession = (input: SignInInput): Promise<SignedIn> =>
  api.post('/auth/session', input);

export const closeSession = (): Promise<void> => api.delete('/auth/session');

export const readAccount = (signal: AbortSignal): Promise<Account> => api.get('/me', { signal });

export const changeAccount = (input: AccountInput): Promise<Account> => api.patch('/me', input);

export const readDeletionOutlook = (signal: AbortSignal): Promise<DeletionOutlook> =>
  api.get('/me/deletion', { signal });

export const requestDeletion = (): Promise<unknown> => api.post('/me/deletion');
