import { MAX_PHOTO_MB, photoQuery, photoReply } from '@nearpaw/domain';
import { z } from 'zod';
import type { Api, Routes } from '../http/routes';
import { addPhoto, readPhoto, requireRoomForPhoto } from './photos';
import { photoReceiver } from './receive';

const PHOTO_HEADERS = {
  'content-type': 'image/jpeg',
  'x-content-type-options': 'nosniff',
  // Private, so that no shared cache goes on serving a photo that has been deleted.
  'cache-control': 'private, max-age=31536000, immutable',
};

export const photoRoutes: Routes = (api, context) => {
  const { db } = context.database;
  const receive = photoReceiver();

  // A scope of its own, in which a body of any content type is left unread for the route.
  api.register(async (uploads: Api) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
    uploads.post(
      '/photos',
      {
        schema: {
          summary: `Upload a JPEG or PNG of up to ${MAX_PHOTO_MB} MB`,
          consumes: ['image/jpeg', 'image/png'],
          body: z.unknown().meta({ type: 'string', format: 'binary' }),
          response: { 201: photoReply },
        },
      },
      async ({ caller, raw }, reply) => {
        await requireRoomForPhoto(db, caller.userId);
        const url = await addPhoto(context, caller.userId, await receive(caller.userId, raw));
        return reply.code(201).send({ url });
      },
    );
  });

  api.get(
    '/photos/:name',
    {
      config: { public: true },
      schema: {
        summary: 'A photo, as a JPEG',
        params: z.object({ name: z.string() }),
        querystring: photoQuery,
      },
    },
    async ({ params, query }, reply) => {
      const bytes = await readPhoto(db, `/photos/${params.name}`, query.size ?? 'full');
      return reply.headers(PHOTO_HEADERS).send(bytes);
    },
  );
};
