import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireSession } from './accounts/requireSession';
import { accountRoutes } from './accounts/routes';
import { bookingRoutes } from './bookings/routes';
import { caregiverRoutes } from './caregivers/routes';
import { chatRoutes } from './chat/routes';
import type { Context } from './context';
import { deletionRoutes } from './deletion/routes';
import { allowEmptyBodies } from './http/emptyBodies';
import { handleFailures, sendError } from './http/errorHandler';
import { logOptions, logRequest } from './http/logging';
import { metaRoutes } from './http/metaRoutes';
import { describeRoutes } from './http/openapi';
import { limitRates } from './http/rateLimit';
import type { Api, Routes } from './http/routes';
import { secureReplies } from './http/securityHeaders';
import { IncomingRequest } from './live/incomingRequest';
import { liveRoutes } from './live/routes';
import { notificationRoutes } from './notifications/routes';
import { payoutRoutes } from './payments/routes';
import { petRoutes } from './pets/routes';
import { photoRoutes } from './photos/routes';
import { placeRoutes } from './places/routes';
import { searchRoutes } from './search/routes';

const BODY_LIMIT_BYTES = 64 * 1024;
const HEADERS_TIMEOUT_MS = 10_000;
/** For a whole request to arrive, which may be a photo on a slow connection. */
const REQUEST_TIMEOUT_MS = 120_000;

const FEATURES: Routes[] = [
  metaRoutes,
  accountRoutes,
  deletionRoutes,
  petRoutes,
  photoRoutes,
  placeRoutes,
  caregiverRoutes,
  searchRoutes,
  bookingRoutes,
  payoutRoutes,
  notificationRoutes,
  chatRoutes,
  liveRoutes,
];

/** The whole HTTP server, not yet listening. `extraRoutes` carries the stand-ins' routes. */
export async function buildApp(context: Context, extraRoutes: Routes[] = []): Promise<Api> {
  const api: Api = Fastify({
    ...logOptions(context.settings),
    trustProxy: context.settings.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: {
      IncomingMessage: IncomingRequest,
      headersTimeout: HEADERS_TIMEOUT_MS,
      connectionsCheckingInterval: 2_000,
    },
    // A request that reaches us while we stop is still answered.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => {
      sendError(error, request, reply);
      logRequest(request, reply.statusCode);
    },
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  await secureReplies(api);
  await describeRoutes(api);
  await limitRates(api, context.settings);
  handleFailures(api);
  allowEmptyBodies(api);
  for (const routes of [requireSession, ...FEATURES, ...extraRoutes]) routes(api, context);
  return api;
}
