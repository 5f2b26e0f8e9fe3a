import { onlineManager } from '@tanstack/react-query';
import { appStore } from '@/redux/appStore';
import { signedOut } from '@/redux/session';
import { doubtConnection, serverAnswered } from './connection';
import { serverAddress } from './serverAddress';

const TIME_OUT_MS = 15_000;
const UPLOAD_TIME_OUT_MS = 90_000;
const SUSPICIOUSLY_SLOW_MS = 3000;

const TOO_SLOW = 'Nearpaw is taking too long to answer. Please try again.';
const UNREACHABLE = 'Can’t reach Nearpaw. Check your connection and try again.';
export const NOT_KEPT = 'This will load once you’re back online.';

/** A failed request. Its message is fit to show as is. */
export class RequestError extends Error {
  /** The HTTP status, or null when no answer came, so the request may or may not have arrived. */
  readonly status: number | null;

  constructor(message: string, status: number | null) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
  }

  /** True when the server understood and said no, so asking again would change nothing. */
  get refused(): boolean {
    return this.status !== null && this.status >= 400 && this.status < 500;
  }
}

/** A read that was not even sent, since the app is offline. */
export class OfflineError extends RequestError {
  constructor() {
    super(NOT_KEPT, null);
  }
}

class TimeOutError extends RequestError {
  constructor() {
    super(TOO_SLOW, null);
  }
}

export const isUnreachable = (error: Error | null): boolean =>
  error instanceof RequestError && error.status === null && !(error instanceof TimeOutError);

interface Call {
  signal?: AbortSignal;
}

interface Answer {
  status: number;
  text: string;
}

function noAnswer(timedOut = false): RequestError {
  doubtConnection();
  return timedOut ? new TimeOutError() : new RequestError(UNREACHABLE, null);
}

/** On Android, Expo's `text()` never settles once the body has broken off, even when aborted. */
const textOf = (response: Response, signal: AbortSignal): Promise<string> =>
  new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error('Aborted'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    response.text().then(resolve, reject);
  });

/** The time-out covers the body too: a connection can stall after the headers. */
async function exchange(url: string, init: RequestInit, signal?: AbortSignal): Promise<Answer> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const isUpload = init.body instanceof ArrayBuffer;
  const timer = setTimeout(abort, isUpload ? UPLOAD_TIME_OUT_MS : TIME_OUT_MS);
  // An upload is slow by nature, and on a weak line it would starve the probe.
  const doubt = isUpload ? undefined : setTimeout(doubtConnection, SUSPICIOUSLY_SLOW_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await textOf(response, controller.signal) };
  } catch (error) {
    if (signal?.aborted) throw error;
    throw noAnswer(controller.signal.aborted);
  } finally {
    clearTimeout(timer);
    clearTimeout(doubt);
    signal?.removeEventListener('abort', abort);
  }
}

/**
 * The server's replies are JSON or a 204, and its refusals have a message. Anything else came from
 * a proxy or a Wi-Fi sign-in page in its place, and that status says nothing about the request.
 */
function bodyOf({ status, text }: Answer): unknown {
  if (status === 204) return undefined;
  let body: { message?: unknown } | null;
  try {
    body = JSON.parse(text) as typeof body;
  } catch {
    throw noAnswer();
  }
  if (status >= 400 && typeof body?.message !== 'string') throw noAnswer();
  return body;
}

const currentToken = (): string | undefined => appStore.getState().session?.token;

async function send<T>(method: string, path: string, body?: object, call?: Call): Promise<T> {
  const token = currentToken();
  const isBytes = body instanceof ArrayBuffer;
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' }),
  };
  const init = { method, headers, body: isBytes ? body : body && JSON.stringify(body) };
  const answer = await exchange(serverAddress() + path, init, call?.signal);
  const reply = bodyOf(answer);
  // Some gateways word their own failures as JSON too.
  if (answer.status >= 500) doubtConnection();
  else serverAnswered();
  if (answer.status < 400) return reply as T;

  // A late refusal of an earlier session must not end the present one.
  if (answer.status === 401 && token && token === currentToken()) appStore.dispatch(signedOut());
  throw new RequestError((reply as { message: string }).message, answer.status);
}

/** Offline, a read fails at once, where it might otherwise keep a spinner up until its time-out. */
function read<T>(path: string, call?: Call): Promise<T> {
  if (onlineManager.isOnline()) return send('GET', path, undefined, call);
  doubtConnection();
  return Promise.reject(new OfflineError());
}

/** The app's one way to the server. Paths start with a slash; failures are `RequestError`s. */
export const api = {
  get: read,
  /** The body is sent as JSON, or as it is if it is an `ArrayBuffer`. */
  post: <T>(path: string, body: object = {}, call?: Call): Promise<T> =>
    send('POST', path, body, call),
  put: <T>(path: string, body: object): Promise<T> => send('PUT', path, body),
  patch: <T>(path: string, body: object): Promise<T> => send('PATCH', path, body),
  delete: (path: string): Promise<void> => send('DELETE', path),
};

/** Turns a path from the server, such as a photo's, into an address that can be loaded. */
export const serverUrl = (path: string): string =>
  path.startsWith('/') ? serverAddress() + path : path;
