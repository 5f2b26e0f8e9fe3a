import { focusManager, onlineManager } from '@tanstack/react-query';
import { onNetworkChange } from './networkChanges';
import { serverAddress } from './serverAddress';

const PROBE_TIME_OUT_MS = 8000;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 10_000;

// A browser's own flag is no verdict: a server on the same computer answers with the Wi-Fi off.
onlineManager.setEventListener(() => undefined);

let watching = false;
let probe: AbortController | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
let pauseMs = FIRST_PAUSE_MS;
/** From a change of network until a probe has ended. */
let networkUntried = false;

/** Only the server answers 204: a proxy gives a 5xx, and a Wi-Fi sign-in page a 200 or a redirect. */
async function isHealthy(controller: AbortController): Promise<boolean> {
  const timer = setTimeout(() => controller.abort(), PROBE_TIME_OUT_MS);
  try {
    const init = { method: 'GET', signal: controller.signal };
    return (await fetch(`${serverAddress()}/health`, init)).status === 204;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

function stopProbing(): void {
  clearTimeout(nextProbe);
  probe?.abort();
  probe = undefined;
}

function probeAfresh(): void {
  stopProbing();
  const mine = (probe = new AbortController());
  void isHealthy(mine).then((healthy) => {
    if (probe !== mine) return;
    networkUntried = false;
    if (healthy) return serverAnswered();
    probe = undefined;
    nextProbe = setTimeout(probeAfresh, pauseMs);
    pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
    onlineManager.setOnline(false);
  });
}

/** Any reply of the server's own proves the connection, and overrules a probe that is under way. */
export function serverAnswered(): void {
  stopProbing();
  pauseMs = FIRST_PAUSE_MS;
  onlineManager.setOnline(true);
  // The reply may have come over the network that has just gone.
  if (networkUntried) probeAfresh();
}

/** For a request that failed or is slow. That alone is not an outage: `/health` decides. */
export function doubtConnection(): void {
  if (watching && !probe) probeAfresh();
}

/** Keeps `onlineManager` true to whether the server can be reached. Gives a function that stops. */
export function watchConnection(): () => void {
  watching = true;
  const stops = [
    onNetworkChange(() => {
      networkUntried = true;
      pauseMs = FIRST_PAUSE_MS;
      probeAfresh();
    }),
    focusManager.subscribe((focused) => focused && probeAfresh()),
  ];
  doubtConnection();
  return () => {
    watching = false;
    networkUntried = false;
    for (const stop of stops) stop();
    stopProbing();
    pauseMs = FIRST_PAUSE_MS;
    onlineManager.setOnline(true);
  };
}
