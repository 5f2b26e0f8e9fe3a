import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useAccountId } from '@/hooks/useSession';
import { newQueryClient } from '@/lib/newQueryClient';

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listener.remove();
});

function Cache({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(newQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Each account gets its own cache and screens, so nothing of one can show under the next. */
export function AccountCache({ children }: { children: ReactNode }): ReactNode {
  return <Cache key={useAccountId()}>{children}</Cache>;
}
