import { accountInput, accountReply, sessionReply, signInInput } from '@nearpaw/domain';
import { noContent, type Routes } from '../http/routes';
import { readAccount, toAccount, updateAccount } from './account';
import { closeSession, openSession } from './sessions';

export const accountRoutes: Routes = (api, context) => {
  const { db } = context.database;

  api.post(
    '/auth/session',
    {
      config: { public: true },
      schema: { summary: 'Sign in', body: signInInput, response: { 200: sessionReply } },
    },
    async ({ body }) => {
      const { token, user } = await openSession(context, body);
      return { token, user: toAccount(user) };
    },
  );

  api.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: noContent } },
    async ({ caller }, reply) => {
      await closeSession(context, caller);
      return reply.code(204).send();
    },
  );

  api.get(
    '/me',
    { schema: { summary: 'My account', response: { 200: accountReply } } },
    ({ caller }) => readAccount(db, caller.userId),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Edit my account', body: accountInput, response: { 200: accountReply } } },
    ({ caller, body }) => updateAccount(db, caller.userId, body),
  );
};
