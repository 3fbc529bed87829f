import { addLocalDays, getLocalDate, getLocalDateStart, getWeekBounds } from './local-date';

describe('getLocalDate', () => {
  it.each([
    ['2027-05-11T05:00Z', -420, '2027-05-10'],
    ['2027-05-10T15:00Z', 540, '2027-05-11'],
    ['2027-05-10T18:14Z', 345, '2027-05-10'],
    ['2027-05-10T18:15Z', 345, '2027-05-11'],
  ])('dates %s at offset %i as %s', (time, utcOffsetMinutes, expected) => {
    expect(getLocalDate(Date.parse(time), utcOffsetMinutes)).toBe(expected);
  });
});

describe('getLocalDateStart', () => {
  it('returns local midnight', () => {
    expect(getLocalDateStart('2027-05-10', 120)).toBe(Date.parse('2027-05-09T22:00Z'));
  });
});

describe('addLocalDays', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2027-03-27', 2, '2027-03-29'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addLocalDays(date, dayCount)).toBe(expected);
  });
});

describe('getWeekBounds', () => {
  it.each(['2026-12-28', '2027-01-01', '2027-01-03'])('puts %s in Monday to Sunday', (date) => {
    expect(getWeekBounds(date)).toEqual({ firstDate: '2026-12-28', lastDate: '2027-01-03' });
  });
});
