import type { InjectOptions } from 'fastify';
import type { TestServer } from '../../testing/testServer';
import type { Example, Input } from './examples';
import type { Scene } from './scene';

/** As much of JSON Schema as the OpenAPI document uses. */
export interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  anyOf?: Schema[];
  oneOf?: Schema[];
}

interface Operation {
  parameters?: { in: string; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export type InputSchemas = Record<keyof Input, Schema | undefined>;

function schemasOf({ parameters = [], requestBody }: Operation): InputSchemas {
  const fields = (place: string): Schema | undefined => {
    const found = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(found.map(({ name, schema }) => [name, schema]));
    return found.length > 0 ? { properties } : undefined;
  };
  const body = Object.values(requestBody?.content ?? {})[0]?.schema;
  return { params: fields('path'), query: fields('query'), body };
}

/** What each route of the served OpenAPI document takes, by a name such as `GET /pets/{id}`. */
export async function documentedRoutes(server: TestServer): Promise<Record<string, InputSchemas>> {
  const { body } = await server.client().get('/openapi.json');
  const paths: Record<string, Record<string, Operation>> = body.paths;
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        schemasOf(operation),
      ]),
    ),
  );
}

const encoded = (value: unknown): string =>
  encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString(),
  );

export interface Call extends InjectOptions {
  url: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

export function callOf(route: string, { params, query, body }: Input, token?: string): Call {
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => encoded(params?.[name]));
  const pairs = Object.entries(query ?? {}).flatMap(([name, values]) =>
    [values].flat().flatMap((value) => (value === undefined ? [] : `${name}=${encoded(value)}`)),
  );
  const isImage = Buffer.isBuffer(body);
  return {
    method: method as Call['method'],
    url: pairs.length > 0 ? `${path}?${pairs.join('&')}` : path,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': isImage ? 'image/jpeg' : 'application/json' }),
    },
    body: isImage ? body : JSON.stringify(body),
  };
}

export async function tokenFor(
  { by }: Example,
  scene: Scene,
  server: TestServer,
): Promise<string | undefined> {
  if (by === 'anyone') return undefined;
  return (by === 'newcomer' ? await server.person() : scene[by]).token;
}
