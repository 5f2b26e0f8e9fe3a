import { Linking } from 'react-native';

// The navigator mounts only after sign-in, so a link that comes sooner waits here.
let latest: Promise<string | null> = Linking.getInitialURL();
Linking.addEventListener('url', ({ url }) => {
  latest = Promise.resolve(url);
});

/** The link that last opened the app. */
export const openedLink = (): Promise<string | null> => latest;

/** Lets the next person to sign in start at Home. */
export function forgetLink(): void {
  latest = Promise.resolve(null);
}
