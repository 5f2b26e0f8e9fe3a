import {
  markReadInput,
  notificationReply,
  pageOf,
  pageQuery,
  pushTogglesInput,
  pushTogglesReply,
  pushTokenInput,
  unreadReply,
  type UnreadCounts,
} from '@nearpaw/domain';
import { writeAs } from '../accounts/lockUsers';
import { catchUpFor } from '../bookings/due';
import { countUnreadMessages } from '../chat/unread';
import { noContent, type Routes } from '../http/routes';
import { countUnreadNotifications, listNotifications, markRead } from './inbox';
import { storeDeviceToken } from './pushTokens';
import { changeToggles, readToggles } from './toggles';

export const notificationRoutes: Routes = (api, context) => {
  const { db } = context.database;

  async function countUnread(userId: string): Promise<UnreadCounts> {
    const [notifications, messages] = await Promise.all([
      countUnreadNotifications(db, userId),
      countUnreadMessages(db, userId),
    ]);
    return { notifications, messages };
  }

  api.get(
    '/notifications',
    {
      schema: {
        summary: 'My notifications, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(notificationReply) },
      },
    },
    async ({ caller: { userId }, query }) => {
      await catchUpFor(context, userId);
      return listNotifications(db, userId, query);
    },
  );

  api.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark notifications read: by id, by their booking or thread, or all',
        body: markReadInput,
        response: { 200: unreadReply },
      },
    },
    async ({ caller: { userId }, body }) => {
      await writeAs(db, userId, (tx) => markRead(tx, userId, body, context.clock.now()));
      return countUnread(userId);
    },
  );

  api.get(
    '/me/unread',
    { schema: { summary: 'My unread notifications and messages', response: { 200: unreadReply } } },
    async ({ caller: { userId } }) => {
      await catchUpFor(context, userId);
      return countUnread(userId);
    },
  );

  api.post(
    '/me/push-tokens',
    { schema: { summary: 'Register this device', body: pushTokenInput, response: noContent } },
    async ({ caller, body }, reply) => {
      await storeDeviceToken(db, caller, body.token);
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/notification-toggles',
    { schema: { summary: 'What is pushed to me', response: { 200: pushTogglesReply } } },
    ({ caller }) => readToggles(db, caller.userId),
  );

  api.patch(
    '/me/notification-toggles',
    {
      schema: {
        summary: 'Choose what is pushed to me',
        body: pushTogglesInput,
        response: { 200: pushTogglesReply },
      },
    },
    ({ caller, body }) => changeToggles(db, caller.userId, body),
  );
};
