type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

/** Tells the app that the phone has joined or left a network. */
export function reportNetwork(connected: boolean) {
  isConnected = connected;
  for (const listener of listeners) listener({ isConnected });
}

export default {
  configure: jest.fn(),
  // As the real one does, it gives the present state at once.
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
