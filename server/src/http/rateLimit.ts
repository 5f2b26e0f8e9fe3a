import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { Settings } from '../settings';
import { Refusal } from './refusal';
import type { Api } from './routes';

const REMEMBERED_CALLERS = 50_000;

/**
 * Counts each account's requests in this process, and by address those that have no account. The
 * app's files, pictures and health check are not counted. Applies to the routes registered after it.
 */
export async function limitRates(api: Api, settings: Settings): Promise<void> {
  await api.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    cache: REMEMBERED_CALLERS,
    allowList: ({ method, routeOptions }) => method !== 'POST' && !!routeOptions.config.public,
    keyGenerator: (request) => request.caller?.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('tooFast', `That is too many requests. Try again in ${after}.`),
  });
}
