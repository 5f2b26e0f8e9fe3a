import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './routes';

const refusalReply = z.object({ message: z.string() }).describe('Refused, with the reason');

/** Builds the OpenAPI document from the schemas of the routes registered after it. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nearpaw API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security: input.route.config?.public ? [] : [{ session: [] }],
          response: { ...(input.schema?.response ?? {}), '4xx': refusalReply },
        },
      }),
  });
}
