import { blockInput, blockReply, idParams, listingInput, listingReply } from '@nearpaw/domain';
import { pageOf, pageQuery, publicCaregiverReply, reviewReply } from '@nearpaw/domain';
import { noContent, type Routes } from '../http/routes';
import { addBlock, listBlocks, removeBlock } from './blockedDays';
import { listReviews, readPublicProfile } from './publicProfile';
import { requireOwnListing } from './readListing';
import { saveListing } from './saveListing';

export const caregiverRoutes: Routes = (api, context) => {
  const { db } = context.database;

  api.get(
    '/caregivers/:id',
    {
      schema: {
        summary: 'A caregiver’s public profile',
        params: idParams,
        response: { 200: publicCaregiverReply },
      },
    },
    ({ caller, params }) => readPublicProfile(db, caller.userId, params.id),
  );

  api.get(
    '/caregivers/:id/reviews',
    {
      schema: {
        summary: 'A caregiver’s reviews, newest first',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(reviewReply) },
      },
    },
    ({ caller, params, query }) => listReviews(db, caller.userId, params.id, query),
  );

  api.get(
    '/me/caregiver',
    { schema: { summary: 'My listing', response: { 200: listingReply } } },
    ({ caller }) => requireOwnListing(db, caller.userId),
  );

  api.put(
    '/me/caregiver',
    { schema: { summary: 'Save my listing', body: listingInput, response: { 200: listingReply } } },
    ({ caller, body }) => saveListing(context, caller.userId, body),
  );

  api.get(
    '/me/unavailability',
    {
      schema: {
        summary: 'My blocked dates that have not passed',
        querystring: pageQuery,
        response: { 200: pageOf(blockReply) },
      },
    },
    ({ caller, query }) => listBlocks(context, caller.userId, query),
  );

  api.post(
    '/me/unavailability',
    { schema: { summary: 'Block dates', body: blockInput, response: { 201: blockReply } } },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await addBlock(context, caller.userId, body)),
  );

  api.delete(
    '/me/unavailability/:id',
    { schema: { summary: 'Unblock dates', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await removeBlock(context, caller.userId, params.id);
      return reply.code(204).send();
    },
  );
};
