import { addCalendarMonths, listCalendarWeeks } from './calendar-grid';

it.each([
  ['2027-01', 5, '2026-12-28', '2027-01-31'],
  ['2027-02', 4, '2027-02-01', '2027-02-28'],
  ['2027-05', 6, '2027-04-26', '2027-06-06'],
])('lays out %s in %i weeks from %s to %s', (month, weekCount, firstDate, lastDate) => {
  const weeks = listCalendarWeeks(month);

  expect(weeks).toHaveLength(weekCount);
  expect([weeks.flat().at(0), weeks.flat().at(-1)]).toEqual([firstDate, lastDate]);
});

it('steps from January back into the previous year', () => {
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});
