import type { Api } from './routes';

/** Many clients name a content type on every request. With no body, there is nothing to parse. */
export function allowEmptyBodies(api: Api): void {
  api.addHook('onRequest', async ({ raw: { headers } }) => {
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']);
    if (!hasBody) delete headers['content-type'];
  });
}
