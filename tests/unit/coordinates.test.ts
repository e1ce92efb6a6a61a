import fc from 'fast-check';

import { convertDatum, getCoordinates } from '@/lib/geo/coordinates';
import { getDistanceKm } from '@/lib/geo/distance';

describe('convertDatum', () => {
  test('moves a point in China by about 500 m', () => {
    const point = { lat: 30.8627, lng: 120.2506 };

    expect(getDistanceKm(point, convertDatum(point, 'wgs84', 'gcj02'))).toBeCloseTo(0.5, 1);
  });

  test('returns to within 1 m after a round trip', () => {
    const pointInChina = fc.record({
      lat: fc.double({ min: 20, max: 50, noNaN: true }),
      lng: fc.double({ min: 80, max: 130, noNaN: true }),
    });
    fc.assert(
      fc.property(pointInChina, (point) => {
        const roundTrip = convertDatum(convertDatum(point, 'wgs84', 'gcj02'), 'gcj02', 'wgs84');
        expect(getDistanceKm(point, roundTrip)).toBeLessThan(0.001);
      }),
      { seed: 1 },
    );
  });
});

test('getCoordinates treats zero as a value', () => {
  expect(getCoordinates({ lat: 0, lng: 0 })).toEqual({ lat: 0, lng: 0 });
});
