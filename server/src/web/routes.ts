import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../http/routes';
import { WEB_DIR } from '../paths';

const BASE = '/app/';
const OPTIONS = { config: { public: true }, schema: { hide: true } };

/** The export puts a hash of the content in the name of every file but the page and its icon. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** A screen's address has no extension. A missing file must be a 404, never the page. */
const isFile = (path: string): boolean => /\.\w+$/.test(path);

const queryOf = ({ url }: FastifyRequest): string => /\?.*/.exec(url)?.[0] ?? '';

/** The web build of the app, from files that were compressed when it was built. */
export const webAppRoutes =
  (root = WEB_DIR): Routes =>
  (api) => {
    api.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });

    for (const path of ['/', '/app']) {
      api.get(path, OPTIONS, (request, reply) => reply.redirect(BASE + queryOf(request)));
    }

    api.get<{ Params: { '*': string } }>(`${BASE}*`, OPTIONS, ({ params }, reply) => {
      const file = isFile(params['*']) ? params['*'] : 'index.html';
      const lasting = HASHED_NAME.test(file);
      return reply
        .header('vary', 'accept-encoding')
        .sendFile(file, { cacheControl: true, immutable: lasting, maxAge: lasting ? '1y' : 0 });
    });
  };
