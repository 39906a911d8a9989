import { formatDistance, formatNeededBy } from '../../src/utils/postLabels';

afterEach(() => jest.useRealTimers());

test.each([
  [0, '~0.1 km'],
  [1.23, '~1.2 km'],
  [9.99, '~10.0 km'],
])('formatDistance formats %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

describe.each(['00:30', '23:30'])('at %s local time', (time) => {
  test.each([
    ['2027-01-19', 'By 19 Jan'],
    ['2027-01-20', 'By today'],
    ['2027-01-21', 'By tomorrow'],
    ['2028-02-01', 'By 1 February 2028'],
  ])('formatNeededBy formats %s as "%s"', (neededBy, expected) => {
    jest.useFakeTimers({ now: new Date(`2027-01-20T${time}`) });

    expect(formatNeededBy(neededBy)).toBe(expected);
  });
});
