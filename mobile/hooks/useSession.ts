import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import type { SignedIn } from '@nearpaw/domain';
import { deviceKey, keepDeviceKey } from '@/lib/deviceKey';
import { forgetLink } from '@/lib/openedLink';
import type { DeviceState } from '@/redux/appStore';
import { signedIn, signedOut } from '@/redux/session';
import { closeSession, openSession } from '@/services/accounts';

type SignInWay =
  { by: 'device' } | { by: 'recoveryKey'; key: string } | { by: 'sample'; subject: string };

async function signInBy(way: SignInWay): Promise<SignedIn> {
  if (way.by === 'device') return openSession({ deviceKey: deviceKey() });
  if (way.by === 'sample') return openSession({ subject: way.subject });
  const session = await openSession({ deviceKey: way.key, existingOnly: true });
  // Only now: a mistyped key must not replace the one that opens this device's account.
  keepDeviceKey(way.key);
  return session;
}

/** Undefined while signed out. */
export function useAccountId(): string | undefined {
  return useSelector((state: DeviceState) => state.session?.accountId);
}

export function useSignIn(): UseMutationResult<SignedIn, Error, SignInWay> {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: signInBy,
    onSuccess: ({ token, user }) => dispatch(signedIn({ token, accountId: user.id })),
  });
}

/** Signs this device out even when the server can't be told. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: closeSession,
    onSettled: () => {
      dispatch(signedOut());
      forgetLink();
    },
  });
}
