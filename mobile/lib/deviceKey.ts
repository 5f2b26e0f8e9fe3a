import { getRandomValues } from 'expo-crypto';
import { secrets } from './secrets';

const KEY_BYTES = 32;

export const hasDeviceKey = (): boolean => secrets.read('deviceKey') !== null;

export function keepDeviceKey(key: string): void {
  secrets.write('deviceKey', key);
}

/** Made on first use and stored before it is sent, so a lost reply can't orphan an account. */
export function deviceKey(): string {
  const kept = secrets.read('deviceKey');
  if (kept) return kept;
  const bytes = getRandomValues(new Uint8Array(KEY_BYTES));
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  keepDeviceKey(key);
  return key;
}
