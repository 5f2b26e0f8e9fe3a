import { parse } from 'node:querystring';
import { SERVICE_KINDS, searchQuery, searchQueryText } from '@nearpaw/domain';
import type { SearchFix, SearchHit, SearchQuery, SearchResults } from '@nearpaw/domain';
import { expect } from 'vitest';
import type { Client } from '../../testing/testServer';
import { countsFor, listFor, type Caregiver } from './bruteForce';

export async function search(client: Client, query: Partial<SearchQuery>): Promise<SearchResults> {
  const answer = await client.get(`/caregivers/search?${searchQueryText(query)}`);
  expect(answer).toMatchObject({ status: 200 });
  return answer.body;
}

/** Two formulas for distance agree only to within rounding. */
export const roughly = (hit: SearchHit): SearchHit => ({
  ...hit,
  distanceKm: expect.closeTo(hit.distanceKm, 8),
});

function changed(query: SearchQuery, change: SearchFix): SearchQuery {
  const { lat, lng, radiusKm, pet, service, visits, sort, limit } = query;
  switch (change.filter) {
    case 'radius':
      return { ...query, radiusKm: change.radiusKm };
    case 'service':
      return { ...query, service: change.service };
    case 'pet':
      return { ...query, pet: pet.toSpliced(change.petIndex, 1) };
    case 'dates':
      return { lat, lng, radiusKm, pet, service, visits, sort, limit };
  }
}

function checkSuggestions(
  { suggestions }: SearchResults,
  query: SearchQuery,
  totalOf: (query: SearchQuery) => number,
): void {
  for (const { label, query: text, total, change } of suggestions) {
    expect(searchQuery.parse(parse(text))).toEqual(changed(query, change));
    expect(total).toBe(totalOf(changed(query, change)));
    expect(label).toMatch(new RegExp(`^${total} `));
  }
  const helps = (change: SearchFix): boolean => totalOf(changed(query, change)) > 0;
  const possible: SearchFix[] = [
    ...[5, 10, 25, 50]
      .map((radiusKm) => ({ filter: 'radius', radiusKm }) as const)
      .filter(helps)
      .slice(0, 1),
    ...SERVICE_KINDS.map((service) => ({ filter: 'service', service }) as const),
    { filter: 'dates' } as const,
    ...query.pet.map((_, petIndex) => ({ filter: 'pet', petIndex }) as const),
  ].filter(helps);
  const offered = suggestions.map(({ change }) => change);
  const filtersOf = (fixes: SearchFix[]): Set<string> => new Set(fixes.map((fix) => fix.filter));
  expect(possible).toEqual(expect.arrayContaining(offered));
  expect(filtersOf(offered)).toEqual(filtersOf(possible));
  expect(new Set(suggestions.map(({ label }) => label)).size).toBe(Math.min(4, possible.length));
}

/** Reads every page of a search, and holds all of it against the brute-force answer. */
export async function checkSearch(
  client: Client,
  caregivers: Caregiver[],
  query: SearchQuery,
  now: Date,
): Promise<SearchResults> {
  const expected = listFor(caregivers, query, now);
  const summary = { total: expected.length, counts: countsFor(caregivers, query, now) };
  const about = searchQueryText(query);
  const first = await search(client, query);
  let page = first;
  for (let seen = query.limit; ; seen += query.limit) {
    expect({ total: page.total, counts: page.counts }, about).toEqual(summary);
    expect(page.items, about).toEqual(expected.slice(seen - query.limit, seen).map(roughly));
    expect(page.nextCursor !== null, about).toBe(seen < expected.length);
    if (!page.nextCursor) break;
    page = await search(client, { ...query, cursor: page.nextCursor });
  }
  if (first.total > 0) expect(first.suggestions).toEqual([]);
  else checkSuggestions(first, query, (other) => listFor(caregivers, other, now).length);
  return first;
}
