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
