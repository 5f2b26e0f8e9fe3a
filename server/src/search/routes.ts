import { searchQuery, searchReply } from '@nearpaw/domain';
import type { Routes } from '../http/routes';
import { searchCaregivers } from './search';

export const searchRoutes: Routes = (api, context) => {
  api.get(
    '/caregivers/search',
    {
      schema: {
        summary: 'Find caregivers, with the count for each pet type and service',
        querystring: searchQuery,
        response: { 200: searchReply },
      },
    },
    ({ caller, query }) => searchCaregivers(context, caller.userId, query),
  );
};
