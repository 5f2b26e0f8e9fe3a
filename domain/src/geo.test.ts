import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { haversineKm, latField, lngField, publicPoint, searchRadiusField } from './geo';

const degrees = (min: number, max: number) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((micro) => micro / 1e6);
const anywhere = fc.record({
  lat: fc.oneof(degrees(-90, 90), degrees(89.99, 90), degrees(-90, -89.99)),
  lng: fc.oneof(degrees(-180, 180), degrees(179.99, 180), degrees(-180, -179.99)),
});
const inhabited = fc.record({ lat: degrees(-85, 85), lng: degrees(-180, 180) });

describe('haversineKm', () => {
  it.each([
    ['London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 343.6],
    ['the antimeridian', { lat: -16.8, lng: 179.98 }, { lat: -16.8, lng: -179.98 }, 4.3],
    ['pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 45 }, 20_015.1],
  ])('measures %s', (_, a, b, km) => {
    expect(haversineKm(a, b)).toBeCloseTo(km, 1);
  });
});

describe('publicPoint', () => {
  it('is a valid point that snaps to itself', () => {
    fc.assert(
      fc.property(anywhere, (home) => {
        const point = publicPoint(home);
        expect({ lat: latField.parse(point.lat), lng: lngField.parse(point.lng) }).toEqual(point);
        expect(publicPoint(point)).toEqual(point);
      }),
    );
  });

  it('is within 360 m, or 450 m beside a pole', () => {
    fc.assert(fc.property(inhabited, (home) => haversineKm(home, publicPoint(home)) < 0.36));
    fc.assert(fc.property(anywhere, (home) => haversineKm(home, publicPoint(home)) < 0.45));
  });

  it('is the same for every home within 240 m of it, north-south and east-west', () => {
    const offsetKm = fc.integer({ min: -240, max: 240 }).map((metres) => metres / 1000);
    fc.assert(
      fc.property(inhabited, offsetKm, offsetKm, (home, north, east) => {
        const point = publicPoint(home);
        const lat = point.lat + north / 111.195;
        const lng = point.lng + east / 111.195 / Math.cos((point.lat * Math.PI) / 180);
        expect(publicPoint({ lat, lng })).toEqual(point);
      }),
    );
  });

  it('treats 180 east and 180 west as one place', () => {
    expect(publicPoint({ lat: -16.8, lng: 180 })).toEqual(publicPoint({ lat: -16.8, lng: -180 }));
  });
});

describe('number fields', () => {
  it('read points, commas and exponents', () => {
    expect([' 52,5 ', '-52.5', 1e-7].map((lat) => latField.parse(lat))).toEqual([
      52.5, -52.5, 1e-7,
    ]);
  });

  it.each(['', '0', '50.1', '0x10', 'Infinity', '1,2,3'])('refuse a radius of %j', (input) => {
    expect(searchRadiusField.safeParse(input).error?.issues[0]?.message).toContain('1 to 50');
  });
});
