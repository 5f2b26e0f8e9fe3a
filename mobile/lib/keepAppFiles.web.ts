/** The worker downloads the rest of the app, which must not compete with the first screen. */
const AFTER_MS = 1500;

/** Lets the app load without a connection. Browsers allow it only over HTTPS or on localhost. */
export function keepAppFiles(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A failure costs only that, and the next load tries again.
  const register = (): unknown =>
    navigator.serviceWorker.register('/app/worker.js').catch(() => {});
  setTimeout(register, AFTER_MS);
}
