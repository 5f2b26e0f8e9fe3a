import { appStore } from '@/redux/appStore';
import { signedOut } from '@/redux/session';
import { serverAddress } from './serverAddress';

const TIME_OUT_MS = 15_000;

const TOO_SLOW = 'Nearpaw is taking too long to answer. Please try again.';
const UNREACHABLE = 'Can’t reach Nearpaw. Check your connection and try again.';
const UNEXPECTED = 'Something went wrong on our side. Please try again.';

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

interface Call {
  signal?: AbortSignal;
}

interface Answer {
  status: number;
  text: string;
}

/** The time-out covers the body too: a connection can stall after the headers. */
async function exchange(url: string, init: RequestInit, signal?: AbortSignal): Promise<Answer> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TIME_OUT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    if (signal?.aborted) throw error;
    throw new RequestError(controller.signal.aborted ? TOO_SLOW : UNREACHABLE, null);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function bodyOf({ status, text }: Answer): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    // A proxy or a Wi-Fi sign-in page answered in the server's place.
    throw new RequestError(UNREACHABLE, status);
  }
}

const currentToken = (): string | undefined => appStore.getState().session?.token;

async function send<T>(method: string, path: string, body?: object, call?: Call): Promise<T> {
  const token = currentToken();
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const init = { method, headers, body: body && JSON.stringify(body) };
  const answer = await exchange(serverAddress() + path, init, call?.signal);

  // A late refusal of an earlier session must not end the present one.
  if (answer.status === 401 && token && token === currentToken()) appStore.dispatch(signedOut());

  const reply = bodyOf(answer);
  if (answer.status < 400) return reply as T;
  const { message = UNEXPECTED } = (reply ?? {}) as { message?: string };
  throw new RequestError(message, answer.status);
}

/** The app's one way to the server. Paths start with a slash; failures are `RequestError`s. */
export const api = {
  get: <T>(path: string, call?: Call): Promise<T> => send('GET', path, undefined, call),
  post: <T>(path: string, body: object = {}): Promise<T> => send('POST', path, body),
  put: <T>(path: string, body: object): Promise<T> => send('PUT', path, body),
  patch: <T>(path: string, body: object): Promise<T> => send('PATCH', path, body),
  delete: (path: string): Promise<void> => send('DELETE', path),
};

/** Turns a path from the server, such as a photo's, into an address that can be loaded. */
export const serverUrl = (path: string): string =>
  path.startsWith('/') ? serverAddress() + path : path;
