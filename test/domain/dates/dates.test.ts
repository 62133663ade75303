import { getWindowRange, listPeriods } from '@/domain/business/period';
import { moveRangeEnd, moveRangeStart, resolveDateRange } from '@/domain/dates/date-range';
import { getLocalDate, getWeekStart } from '@/domain/dates/iso-date';

function createRange(startDate, endDate) {
  return { startDate, endDate };
}

test.each([
  ['Asia/Kolkata', '2027-01-08T00:10+05:30'],
  ['America/Los_Angeles', '2027-01-08T00:10-08:00'],
  ['America/Los_Angeles', '2027-01-08T23:50-08:00'],
])('in %s, %s is on 8 January', (timeZone, instant) => {
  setTimeZone(timeZone);

  expect(getLocalDate(new Date(instant))).toBe('2027-01-08');
});

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['thisMonth', '2026-10-31', createRange('2026-10-01', '2026-10-31')],
    ['lastMonth', '2026-10-31', createRange('2026-09-01', '2026-09-30')],
    ['lastMonth', '2028-03-31', createRange('2028-02-01', '2028-02-29')],
    ['thisFinancialYear', '2027-03-31', createRange('2026-04-01', '2027-03-31')],
    ['thisFinancialYear', '2027-04-01', createRange('2027-04-01', '2028-03-31')],
    ['lastFinancialYear', '2028-02-29', createRange('2026-04-01', '2027-03-31')],
  ])('resolves %s on %s', (preset, currentDate, expected) => {
    expect(resolveDateRange(preset, currentDate)).toEqual(expected);
  });

  test('a Sunday belongs to the week of the Monday before it', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });

  test('a week runs across the end of a year', () => {
    expect(listPeriods('weekly', '2027-01-03').at(-1)).toEqual(
      createRange('2026-12-28', '2027-01-03'),
    );
  });

  test('the monthly window on 31 October skips no month', () => {
    const months = listPeriods('monthly', '2026-10-31').map(({ startDate }) =>
      startDate.slice(5, 7),
    );

    expect(months.join(' ')).toBe('11 12 01 02 03 04 05 06 07 08 09 10');
  });

  test.each([
    ['the end of daylight saving', ['2026-10-31', '2026-11-01', '2026-11-02']],
    ['the start of daylight saving', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['29 February', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('the daily window has each day once across %s', (_description, expected) => {
    const dates = listPeriods('daily', expected.at(-1)).map(({ startDate }) => startDate);

    expect(dates.slice(-3)).toEqual(expected);
  });

  test.each([
    ['daily', createRange('2026-12-26', '2027-01-08')],
    ['weekly', createRange('2026-11-16', '2027-01-10')],
    ['monthly', createRange('2026-02-01', '2027-01-31')],
  ])('the %s window ends with the current period', (unit, expected) => {
    expect(getWindowRange(unit, '2027-01-08')).toEqual(expected);
  });
});

test.each([
  ['start', moveRangeStart, '2027-01-07'],
  ['end', moveRangeEnd, '2027-01-01'],
])('moving the %s past the other end moves both', (_name, moveBound, date) => {
  expect(moveBound(createRange('2027-01-03', '2027-01-05'), date)).toEqual(createRange(date, date));
});
