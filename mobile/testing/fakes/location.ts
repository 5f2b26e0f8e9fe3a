const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };

let position: { lat: number; lng: number } | undefined;
let permission = UNASKED;

/** Where the phone is. With no position, its user refuses the permission when asked. */
export function placePhone(point?: { lat: number; lng: number }) {
  position = point;
  permission = UNASKED;
}

export const Accuracy = { Balanced: 3 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied' };

export const getForegroundPermissionsAsync = async () => permission;

export async function requestForegroundPermissionsAsync() {
  const granted = position !== undefined;
  permission = { status: granted ? 'granted' : 'denied', granted, canAskAgain: granted };
  return permission;
}

export const getCurrentPositionAsync = async () => ({
  coords: { latitude: position!.lat, longitude: position!.lng },
});
