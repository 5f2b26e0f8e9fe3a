import { getRandomValues } from 'expo-crypto';
import { secrets } from './secrets';

const KEY_BYTES = 32;

export const keptDeviceKey = (): string | null => secrets.read('deviceKey');

export function keepDeviceKey(key: string): void {
  secrets.write('deviceKey', key);
}

/** Leaves a key alone that has replaced this one meanwhile. */
export async function forgetDeviceKey(key: string): Promise<void> {
  if (keptDeviceKey() === key) await secrets.erase('deviceKey');
}

/** Made on first use and stored before it is sent, so a lost reply can't orphan an account. */
export function deviceKey(): string {
  const kept = keptDeviceKey();
  if (kept) return kept;
  const bytes = getRandomValues(new Uint8Array(KEY_BYTES));
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  keepDeviceKey(key);
  return key;
}
