import {
  idParams,
  messageReply,
  pageOf,
  pageQuery,
  threadInput,
  threadReply,
} from '@nearpaw/domain';
import type { Routes } from '../http/routes';
import { listMessages } from './history';
import { openThread } from './openThread';
import { listThreads, readThread } from './threadList';

export const chatRoutes: Routes = (api, { database: { db } }) => {
  api.get(
    '/threads',
    {
      schema: {
        summary: 'My chats, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(threadReply) },
      },
    },
    ({ caller, query }) => listThreads(db, caller.userId, query),
  );

  api.post(
    '/threads',
    {
      schema: {
        summary: 'Find or start my chat with someone',
        body: threadInput,
        response: { 200: threadReply },
      },
    },
    ({ caller, body }) => openThread(db, caller.userId, body.userId),
  );

  api.get(
    '/threads/:id',
    { schema: { summary: 'One of my chats', params: idParams, response: { 200: threadReply } } },
    ({ caller, params }) => readThread(db, caller.userId, params.id),
  );

  api.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'A chat’s messages, newest first. New ones are sent on the WebSocket at /ws',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(messageReply) },
      },
    },
    ({ caller, params, query }) => listMessages(db, caller.userId, params.id, query),
  );
};
