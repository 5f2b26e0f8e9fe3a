import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NearestPlace } from '@nearpaw/domain';
import type { PositionProblem } from '@/services/devicePosition';
import { isLocationDenied, readDevicePosition } from '@/services/devicePosition';
import { placeAt } from '@/services/places';

const DENIED_KEY = ['location-denied'];

const PROBLEMS: Record<PositionProblem, string> = {
  denied: 'Location is off for Nearpaw. Enter an address, or allow location in Settings.',
  unavailable: 'Your position isn’t available. Check that location is on, or enter an address.',
  timeout: 'Finding your position took too long. Try again, or enter an address.',
};

export interface DevicePlace {
  /** Known without asking, and the same for every user of this hook. */
  denied: boolean;
  locating: boolean;
  /** Why the last attempt failed, fit to show. */
  problem: string | undefined;
  /** Calls back only on success, and not after `cancel` or once the component is gone. */
  locate: (onFound: (place: NearestPlace) => void) => void;
  /** Drops a running attempt and its problem, for when the person chooses a place another way. */
  cancel: () => void;
}

export function useDevicePlace(): DevicePlace {
  const client = useQueryClient();
  // Read again whenever the app returns to the front, as it does from Settings.
  const denied = useQuery({ queryKey: DENIED_KEY, queryFn: isLocationDenied, retry: false });
  const attempt = useMutation({
    mutationFn: async () => {
      const position = await readDevicePosition();
      client.setQueryData(DENIED_KEY, position === 'denied');
      if (typeof position === 'string') throw new Error(PROBLEMS[position]);
      return placeAt(position);
    },
  });

  return {
    denied: denied.data ?? false,
    locating: attempt.isPending,
    problem: attempt.error?.message,
    locate: (onFound) => attempt.mutate(undefined, { onSuccess: (place) => onFound(place) }),
    cancel: attempt.reset,
  };
}
