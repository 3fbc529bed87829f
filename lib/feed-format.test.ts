import { getIntervalParts } from './feed-format';

it.each([
  [10 / 1440, 'minute', 10],
  [0.5, 'hour', 12],
  [0.99, 'day', 1],
  [3.25, 'day', 3],
  [120, 'month', 4],
  [36_500, 'year', 100],
])('words an interval of %d days in the unit %s', (intervalDays, unit, count) => {
  expect(getIntervalParts(intervalDays)).toEqual({ unit, count });
});
