import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Checkout } from '@/lib/booking';

const keyOf = (name: string): string => `nearpaw.checkout.${name}`;

export async function readKeptCheckout(name: string): Promise<Checkout | null> {
  return JSON.parse((await AsyncStorage.getItem(keyOf(name))) ?? 'null') as Checkout | null;
}

/** Only a payment with an unknown outcome has to outlive its screen. */
export const keepCheckout = (name: string, checkout: Checkout | null): Promise<void> =>
  checkout?.unsettledMethod
    ? AsyncStorage.setItem(keyOf(name), JSON.stringify(checkout))
    : AsyncStorage.removeItem(keyOf(name));

/** These outlive a session, since the payment does, so a deletion has to remove them itself. */
export async function forgetKeptCheckouts(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const own = keys.filter((key) => key.startsWith(keyOf(accountId)));
  await Promise.all(own.map((key) => AsyncStorage.removeItem(key)));
}
