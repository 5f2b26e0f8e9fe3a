import { serverInfoReply } from '@nearpaw/domain';
import { z } from 'zod';
import { healthCheck } from './healthCheck';
import { DATABASE_AWAY, Refusal } from './refusal';
import { noContent, type Routes } from './routes';

export const metaRoutes: Routes = (api, { settings, database, processor, demo }) => {
  const config = { public: true };
  const isHealthy = healthCheck(database);

  api.get(
    '/health',
    {
      config,
      logLevel: 'warn',
      schema: { summary: 'Are the server and its database up?', response: noContent },
    },
    async (_request, reply) => {
      if (!(await isHealthy())) throw new Refusal('unavailable', DATABASE_AWAY);
      return reply.code(204).send();
    },
  );

  api.get(
    '/openapi.json',
    { config, schema: { summary: 'This document', response: { 200: z.unknown() } } },
    () => api.swagger(),
  );

  api.get(
    '/server-info',
    {
      config,
      schema: { summary: 'What the app needs before sign-in', response: { 200: serverInfoReply } },
    },
    async () => ({
      standInPayments: processor.isStandIn,
      mapboxToken: settings.MAPBOX_TOKEN ?? null,
      demo: demo && (await demo()),
    }),
  );
};
