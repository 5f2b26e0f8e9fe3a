const EVENTS = ['online', 'offline'];

/** NetInfo's web part ignores these events in Chromium, so they are heard directly. */
export function onNetworkChange(listener: () => void): () => void {
  for (const event of EVENTS) window.addEventListener(event, listener);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
}
