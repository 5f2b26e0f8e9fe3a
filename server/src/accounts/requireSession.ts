import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { identify, type Caller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Who is calling. Not set on public routes. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Needs no session. */
    public?: boolean;
  }
}

/** Sign-in is the default, so a new route can't be left open by mistake. */
export const requireSession: Routes = (api, context) => {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('noSession', 'Please sign in.');
    request.caller = await identify(context, token);
  });
};
