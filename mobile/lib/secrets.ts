import {
  deleteItemAsync,
  getItem,
  setItem,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

type SecretName = 'session' | 'deviceKey';

export interface Secrets {
  read(name: SecretName): string | null;
  write(name: SecretName, value: string): void;
  erase(name: SecretName): Promise<void>;
}

/** No iOS backup can carry these to another phone. That is what the recovery key is for. */
const STAYS_HERE = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: getItem,
  write: (name, value) => setItem(name, value, STAYS_HERE),
  erase: deleteItemAsync,
};
