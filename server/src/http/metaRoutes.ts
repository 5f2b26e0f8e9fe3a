import { serverInfoReply } from '@nearpaw/domain';
import { z } from 'zod';
import { noContent, type Routes } from './routes';

export const metaRoutes: Routes = (api, { settings, processor, demo }) => {
  const config = { public: true };

  api.get(
    '/health',
    { config, logLevel: 'warn', schema: { summary: 'Is the server up?', response: noContent } },
    (_request, reply) => reply.code(204).send(),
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
    () => ({
      standInPayments: processor.isStandIn,
      mapboxToken: settings.MAPBOX_TOKEN ?? null,
      demo,
    }),
  );
};
