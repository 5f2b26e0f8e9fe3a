import { idParams, pageOf, pageQuery, petInput, petReply } from '@nearpaw/domain';
import { noContent, type Routes } from '../http/routes';
import { addPet, editPet, listPets, removePet } from './pets';

export const petRoutes: Routes = (api, context) => {
  api.get(
    '/pets',
    { schema: { summary: 'My pets', querystring: pageQuery, response: { 200: pageOf(petReply) } } },
    ({ caller, query }) => listPets(context.database.db, caller.userId, query),
  );

  api.post(
    '/pets',
    { schema: { summary: 'Add a pet', body: petInput, response: { 201: petReply } } },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await addPet(context, caller.userId, body)),
  );

  api.patch(
    '/pets/:id',
    {
      schema: {
        summary: 'Edit a pet',
        params: idParams,
        body: petInput.partial(),
        response: { 200: petReply },
      },
    },
    ({ caller, params, body }) => editPet(context, caller.userId, params.id, body),
  );

  api.delete(
    '/pets/:id',
    { schema: { summary: 'Delete a pet', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await removePet(context, caller.userId, params.id);
      return reply.code(204).send();
    },
  );
};
