import { openBrowserAsync } from 'expo-web-browser';

/** Shows a page whose address must first be asked for. Only on iOS does it wait for the close. */
export async function openOutside(findUrl: () => Promise<string>): Promise<void> {
  await openBrowserAsync(await findUrl());
}
