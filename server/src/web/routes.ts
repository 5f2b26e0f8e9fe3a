import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../http/routes';
import { WEB_DIR } from '../paths';
import { HASHED_NAME } from './hashedName';

const BASE = '/app/';
const OPTIONS = { config: { public: true }, schema: { hide: true } };

const FOR_GOOD = 'public, max-age=31536000, immutable';

/** A screen's address has no extension. A missing file must be a 404, never the page. */
const isFile = (path: string): boolean => /\.\w+$/.test(path);

const queryOf = ({ url }: FastifyRequest): string => /\?.*/.exec(url)?.[0] ?? '';

/** The web build of the app, from files that were compressed when it was built. */
export const webAppRoutes: Routes = (api) => {
  api.register(fastifyStatic, {
    root: WEB_DIR,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) => {
      response.setHeader('vary', 'accept-encoding');
      response.setHeader('cache-control', HASHED_NAME.test(basename(file)) ? FOR_GOOD : 'no-cache');
    },
  });

  for (const path of ['/', '/app']) {
    api.get(path, OPTIONS, (request, reply) => reply.redirect(BASE + queryOf(request)));
  }

  api.get<{ Params: { '*': string } }>(`${BASE}*`, OPTIONS, ({ params }, reply) =>
    reply.sendFile(isFile(params['*']) ? params['*'] : 'index.html'),
  );
};
