import { nearestPlaceQuery, nearestPlaceReply, placesQuery, placesReply } from '@nearpaw/domain';
import type { Routes } from '../http/routes';
import { countryCurrency } from './currency';

export const placeRoutes: Routes = (api, { gazetteer }) => {
  api.get(
    '/places',
    {
      schema: {
        summary: 'Look up a town, US postcode or address',
        querystring: placesQuery,
        response: { 200: placesReply },
      },
    },
    ({ query: { q, lat, lng } }) => {
      const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { items: gazetteer.find(q, near), nextCursor: null };
    },
  );

  api.get(
    '/places/nearest',
    {
      schema: {
        summary: 'The town or neighbourhood at a position',
        querystring: nearestPlaceQuery,
        response: { 200: nearestPlaceReply },
      },
    },
    ({ query }) => {
      const place = gazetteer.nearest(query);
      return { ...place, currency: countryCurrency(place.countryCode) };
    },
  );
};
