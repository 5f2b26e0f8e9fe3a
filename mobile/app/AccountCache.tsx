import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useAccountId } from '@/hooks/useSession';
import { accountStorage } from '@/lib/accountStorage';
import { watchConnection } from '@/lib/connection';
import { keepQueries } from '@/lib/keepQueries';
import { newQueryClient } from '@/lib/newQueryClient';

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listener.remove();
});

function Cache({ accountId, children }: { accountId?: string; children: ReactNode }): ReactNode {
  const [client] = useState(newQueryClient);
  // A layout effect runs before the screens' first requests, which it has to hear of.
  useLayoutEffect(() => {
    if (!accountId) return undefined;
    return keepQueries(client.getQueryCache(), accountStorage(accountId));
  }, [client, accountId]);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Each account gets its own cache and screens, so nothing of one can show under the next. */
export function AccountCache({ children }: { children: ReactNode }): ReactNode {
  const accountId = useAccountId();
  useEffect(() => watchConnection(), []);
  return (
    <Cache key={accountId} accountId={accountId}>
      {children}
    </Cache>
  );
}
