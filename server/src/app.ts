import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireSession } from './accounts/requireSession';
import { accountRoutes } from './accounts/routes';
import { bookingRoutes } from './bookings/routes';
import { caregiverRoutes } from './caregivers/routes';
import type { Context } from './context';
import { sendError } from './http/errorHandler';
import { metaRoutes } from './http/metaRoutes';
import { describeRoutes } from './http/openapi';
import { limitRates } from './http/rateLimit';
import { Refusal } from './http/refusal';
import type { Api, Routes } from './http/routes';
import { payoutRoutes } from './payments/routes';
import { petRoutes } from './pets/routes';
import { placeRoutes } from './places/routes';
import { searchRoutes } from './search/routes';

const BODY_LIMIT_BYTES = 64 * 1024;

const FEATURES: Routes[] = [
  metaRoutes,
  accountRoutes,
  petRoutes,
  placeRoutes,
  caregiverRoutes,
  searchRoutes,
  bookingRoutes,
  payoutRoutes,
];

/** The whole HTTP server, not yet listening. `extraRoutes` carries the stand-ins' routes. */
export async function buildApp(context: Context, extraRoutes: Routes[] = []): Promise<Api> {
  const api: Api = Fastify({
    logger: { level: context.settings.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: sendError,
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(() => {
    throw new Refusal('missing', 'There is nothing at that address.');
  });
  await describeRoutes(api);
  await limitRates(api, context.settings);
  for (const routes of [requireSession, ...FEATURES, ...extraRoutes]) routes(api, context);
  return api;
}
