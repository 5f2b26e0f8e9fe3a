import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';

type SecretName = 'session' | 'deviceKey';

export interface Secrets {
  read(name: SecretName): string | null;
  write(name: SecretName, value: string): void;
  erase(name: SecretName): Promise<void>;
}

export const secrets: Secrets = { read: getItem, write: setItem, erase: deleteItemAsync };
