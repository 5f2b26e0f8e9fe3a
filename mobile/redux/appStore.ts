import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { secrets } from '@/lib/secrets';
import { sessionSlice, type Session } from './session';

export interface DeviceState {
  session: Session | null;
}

function keptSession(): Session | null {
  try {
    return JSON.parse(secrets.read('session') ?? 'null') as Session | null;
  } catch {
    // An unreadable session costs one tap on Sign in; throwing here would stop every launch.
    return null;
  }
}

const keeper = createListenerMiddleware<DeviceState>();
keeper.startListening({
  predicate: (_, now, before) => now.session !== before.session,
  effect: (_, { getState }) => {
    const { session } = getState();
    return session ? secrets.write('session', JSON.stringify(session)) : secrets.erase('session');
  },
});

export const appStore = configureStore({
  reducer: { session: sessionSlice.reducer },
  preloadedState: { session: keptSession() },
  middleware: (defaults) => defaults().prepend(keeper.middleware),
});
