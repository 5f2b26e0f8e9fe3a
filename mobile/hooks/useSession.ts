import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { deviceKey, keepDeviceKey, keptDeviceKey } from '@/lib/deviceKey';
import { forgetLink } from '@/lib/openedLink';
import type { DeviceState } from '@/redux/appStore';
import { signedIn, signedOut, type Session } from '@/redux/session';
import { closeSession, openSession } from '@/services/accounts';
import { useAccount } from './useAccount';

type SignInWay =
  { by: 'device' } | { by: 'recoveryKey'; key: string } | { by: 'sample'; subject: string };

async function signInBy(way: SignInWay): Promise<Session> {
  const key = way.by === 'device' ? deviceKey() : way.by === 'recoveryKey' ? way.key : undefined;
  const { token, user } = await openSession(
    way.by === 'sample'
      ? { subject: way.subject }
      : { deviceKey: key, existingOnly: way.by === 'recoveryKey' },
  );
  // Only now: a mistyped key must not replace the one that opens this device's account.
  if (key) keepDeviceKey(key);
  return { token, accountId: user.id, deviceKey: key };
}

/** Undefined while signed out. */
export function useAccountId(): string | undefined {
  return useSelector((state: DeviceState) => state.session?.accountId);
}

/** The key that opens the signed-in account. Null for the demo's sample accounts. */
export function useRecoveryKey(): string | null {
  const openedBy = useSelector((state: DeviceState) => state.session?.deviceKey);
  const hasKey = useAccount().data?.hasRecoveryKey;
  // A session that was stored without its key was opened by the device's.
  return openedBy ?? (hasKey ? keptDeviceKey() : null);
}

export function useJustDeleted(): boolean {
  return useSelector((state: DeviceState) => state.justDeleted);
}

/** How many chat messages would be lost with the session. */
export function useUnsentCount(): number {
  return useSelector((state: DeviceState) => state.outbox.length);
}

export function useSignIn(): UseMutationResult<Session, Error, SignInWay> {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: signInBy,
    onSuccess: (session) => dispatch(signedIn(session)),
  });
}

/** Signs this device out even when the server can't be told. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: async () => {
      const told = closeSession();
      // Offline, the answer could take the whole time-out not to come.
      if (onlineManager.isOnline()) await told;
      else told.catch(() => undefined);
    },
    onSettled: () => {
      dispatch(signedOut());
      forgetLink();
    },
  });
}
