import { deletionOutlookReply, deletionReply } from '@nearpaw/domain';
import type { Routes } from '../http/routes';
import { closeAccount } from './closeAccount';
import { eraseAccount } from './erase';
import { readOutlook } from './outlook';

export const deletionRoutes: Routes = (api, context) => {
  api.get(
    '/me/deletion',
    {
      schema: {
        summary: 'Whether my account can be deleted now, and what that would cancel',
        response: { 200: deletionOutlookReply },
      },
    },
    ({ caller }) => readOutlook(context, caller.userId),
  );

  api.post(
    '/me/deletion',
    { schema: { summary: 'Delete my account', response: { 202: deletionReply } } },
    async ({ caller, log }, reply) => {
      const closedAt = await closeAccount(context, caller.userId);
      // The account is gone either way: the job finishes an erasure that fails here.
      await eraseAccount(context, caller.userId).catch((err: unknown) =>
        log.error({ err }, 'erasure failed'),
      );
      return reply.code(202).send({ deletionRequestedAt: closedAt.toISOString() });
    },
  );
};
