import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import type { Role } from '@nearpaw/domain';
import type { DeviceState } from '@/redux/appStore';
import { roleChosen } from '@/redux/session';
import { useAccount, useChangeAccount } from './useAccount';

/** The role in use: the one last chosen on this device, if the account holds it. */
export function useRole(): Role {
  const chosen = useSelector((state: DeviceState) => state.session?.role);
  const held = useAccount().data?.roles ?? [];
  return held.find((role) => role === chosen) ?? held[0] ?? 'owner';
}

/** Switches to a role, first adding it to the account if it is new. */
export function useSwitchRole(): UseMutationResult<unknown, Error, Role> {
  const dispatch = useDispatch();
  const held = useAccount().data?.roles ?? [];
  const change = useChangeAccount();
  return useMutation({
    mutationFn: async (role: Role) => {
      if (!held.includes(role)) await change.mutateAsync({ roles: [...held, role] });
    },
    onSuccess: (_, role) => dispatch(roleChosen(role)),
  });
}
