import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/App';
import { forgetLink } from '@/lib/openedLink';
import { appStore } from '@/redux/appStore';
import { signedIn, signedOut } from '@/redux/session';
import type { Person } from './server';

// The first listener is the app's own, added as it loads.
const [, hearLink] = jest.mocked(Linking.addEventListener).mock.calls[0]!;

/** Starts the whole app: signed in as `as` or signed out, at a path such as `pets/new` or at Home. */
export function openApp({ as, link }: { as?: Person; link?: string } = {}) {
  appStore.dispatch(as ? signedIn({ token: as.token, accountId: as.id }) : signedOut());
  forgetLink();
  if (link) hearLink({ url: `nearpaw://${link}` });
  render(<App />);
}

/** Waits for a control to be there and enabled, then presses it. */
export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until this tab is the one in view. */
export const onTab = (name: string) => screen.findByRole('tab', { name, selected: true });
