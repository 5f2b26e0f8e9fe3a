import * as Location from 'expo-location';
import type { GeoPoint } from '@nearpaw/domain';

const TIME_OUT_MS = 15_000;

/** `maximumAge` is for browsers, where expo-location would accept a position of any age. */
const FIX = { accuracy: Location.Accuracy.Balanced, maximumAge: 60_000 };

export type PositionProblem = 'denied' | 'unavailable' | 'timeout';

const isDenial = ({ status }: Location.LocationPermissionResponse): boolean =>
  status === Location.PermissionStatus.DENIED;

/** Never shows a dialog. */
export const isLocationDenied = (): Promise<boolean> =>
  Location.getForegroundPermissionsAsync().then(isDenial);

/** Asks for permission if need be. The time-out starts once the person has answered. */
export async function readDevicePosition(): Promise<GeoPoint | PositionProblem> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (isDenial(await Location.requestForegroundPermissionsAsync())) return 'denied';
    return await Promise.race([
      Location.getCurrentPositionAsync(FIX).then(({ coords }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
      })),
      new Promise<'timeout'>((resolve) => {
        timer = setTimeout(() => resolve('timeout'), TIME_OUT_MS);
      }),
    ]);
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
