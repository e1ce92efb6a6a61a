import fc from 'fast-check';

import { formatDistance, getDistanceKm, sortByDistance } from '@/lib/geo/distance';

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('getDistanceKm', () => {
  // Sources: the documentation of the Python package "haversine", and Rosetta Code's "Haversine formula".
  test.each([
    ['Lyon to Paris', { lat: 45.7597, lng: 4.8422 }, { lat: 48.8567, lng: 2.3508 }, 392.217],
    [
      'Nashville to Los Angeles',
      { lat: 36.12, lng: -86.67 },
      { lat: 33.94, lng: -118.4 },
      2886.444,
    ],
  ])('matches the published distance from %s', (_route, from, to, expectedKm) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
  });

  test('takes the short way across the antimeridian', () => {
    expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
  });

  test('is symmetric', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, coordinatesArbitrary, (from, to) => {
        expect(getDistanceKm(from, to)).toBeCloseTo(getDistanceKm(to, from), 6);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [0.04, '0.0 km'],
  [1.26, '1.3 km'],
  [12, '12.0 km'],
])('formatDistance rounds %d km to %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test('sortByDistance puts the nearest point first and keeps the order of ties', () => {
  const points = [
    { name: 'far', lat: 31, lng: 120 },
    { name: 'near A', lat: 30.1, lng: 120 },
    { name: 'near B', lat: 30.1, lng: 120 },
  ];

  const sorted = sortByDistance(points, { lat: 30, lng: 120 });

  expect(sorted.map(({ point }) => point.name)).toEqual(['near A', 'near B', 'far']);
});
