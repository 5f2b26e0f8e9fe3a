import rateLimit from '@fastify/rate-limit';
import type { Settings } from '../settings';
import { Refusal } from './refusal';
import type { Api } from './routes';

/**
 * Counts each account's requests, and sign-ins by address, in this process. The app's files,
 * pictures and health check are not counted. Applies to the routes registered after it.
 */
export async function limitRates(api: Api, settings: Settings): Promise<void> {
  await api.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    allowList: ({ method, routeOptions }) => method !== 'POST' && !!routeOptions.config.public,
    keyGenerator: (request) =>
      request.routeOptions.config.public ? request.ip : request.caller.userId,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('tooFast', `That is too many requests. Try again in ${after}.`),
  });
}
