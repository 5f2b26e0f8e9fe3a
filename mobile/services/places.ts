import {
  publicPoint,
  type GeoPoint,
  type NearestPlace,
  type Page,
  type Place,
} from '@nearpaw/domain';
import { api } from '@/lib/api';

export async function findPlaces(text: string, signal: AbortSignal): Promise<Place[]> {
  const page = await api.get<Page<Place>>(`/places?q=${encodeURIComponent(text)}`, { signal });
  return page.items;
}

/** Names a position and keeps its coordinates. Only the rounded point goes into the request. */
export async function placeAt(point: GeoPoint): Promise<NearestPlace> {
  const { lat, lng } = publicPoint(point);
  return { ...(await api.get<NearestPlace>(`/places/nearest?lat=${lat}&lng=${lng}`)), ...point };
}
