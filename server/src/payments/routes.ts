import { pageQuery, payoutLinkReply, payoutsReply } from '@nearpaw/domain';
import { catchUpFor } from '../bookings/due';
import type { Routes } from '../http/routes';
import { readPayouts } from './earnings';
import { openPayoutAccount } from './payoutAccounts';

export const payoutRoutes: Routes = (api, context) => {
  api.get(
    '/me/payouts',
    {
      schema: {
        summary: 'My payout status and earnings, newest first',
        querystring: pageQuery,
        response: { 200: payoutsReply },
      },
    },
    async ({ caller, query }) => {
      await catchUpFor(context, caller.userId);
      return readPayouts(context, caller.userId, query);
    },
  );

  api.post(
    '/me/payouts/link',
    { schema: { summary: 'A link to set up my payouts', response: { 200: payoutLinkReply } } },
    async ({ caller, protocol, host }) => {
      const { accountId } = await openPayoutAccount(context.database.db, caller.userId);
      return { url: await context.processor.payoutLink(accountId, `${protocol}://${host}`) };
    },
  );
};
