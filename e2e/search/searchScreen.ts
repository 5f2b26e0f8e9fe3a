import type { Page } from 'playwright';
import type { GeoPoint } from '@nearpaw/domain';
import { expect } from '../harness';

export const searchPath = ({ lat, lng }: GeoPoint, more = '') =>
  `search?place=Here&lat=${lat}&lng=${lng}&zone=Europe/Berlin${more}`;

export const offer = (kind: string, more: object = {}) => ({
  kind,
  priceCents: 3000,
  currency: 'EUR',
  ...more,
});

export function searchScreen(page: Page) {
  const count = page.getByTestId('result-count');
  return {
    count,
    cards: page.getByTestId('results').getByRole('button', { name: / km, .*, takes / }),
    card: (id: string) => page.getByTestId(`result-${id}`),
    tile: (label: string) => page.getByRole('checkbox', { name: new RegExp(`^${label}(,|$)`) }),
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    expectTotal: (total: number) =>
      expect(count).toHaveText(`${total || 'No'} caregiver${total === 1 ? '' : 's'}`),
  };
}
