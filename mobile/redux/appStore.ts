import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { reserveStorageFor } from '@/lib/accountStorage';
import { secrets } from '@/lib/secrets';
import { outboxSlice, type Unsent } from './outbox';
import { justDeletedReducer, sessionSlice, type Session } from './session';

export interface DeviceState {
  session: Session | null;
  justDeleted: boolean;
  outbox: Unsent[];
}

/** Undefined when it can't be read, as a locked phone's keychain can't. */
function keptSession(): Session | null | undefined {
  try {
    return JSON.parse(secrets.read('session') ?? 'null') as Session | null;
  } catch {
    // An unreadable session costs one tap on Sign in; throwing here would stop every launch.
    return undefined;
  }
}

const atLaunch = keptSession();

const keeper = createListenerMiddleware<DeviceState>();
keeper.startListening({
  predicate: (_, now, before) => now.session !== before.session,
  effect: (_, { getState }) => {
    const { session } = getState();
    return session ? secrets.write('session', JSON.stringify(session)) : secrets.erase('session');
  },
});
keeper.startListening({
  predicate: (_, now, before) => now.session?.accountId !== before.session?.accountId,
  effect: (_, { getState }) => reserveStorageFor(getState().session?.accountId),
});

export const appStore = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    justDeleted: justDeletedReducer,
    outbox: outboxSlice.reducer,
  },
  preloadedState: { session: atLaunch ?? null },
  middleware: (defaults) => defaults().prepend(keeper.middleware),
});

// An unreadable session may not have ended, so its unsent messages wait for the next sign-in.
if (atLaunch !== undefined) reserveStorageFor(atLaunch?.accountId);
