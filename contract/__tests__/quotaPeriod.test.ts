import { getDayPeriod, getMonthPeriod } from '../quotaPeriod';

test.each([
  ['2027-01-01T00:00:00.000Z', '2027-01-01', '2027-02-01T00:00:00.000Z'],
  ['2027-12-31T23:59:59.999Z', '2027-12-01', '2028-01-01T00:00:00.000Z'],
  ['2027-03-01T01:00:00+09:00', '2027-02-01', '2027-03-01T00:00:00.000Z'],
])('getMonthPeriod at %s starts on %s', (datetime, periodStart, resetsAt) => {
  expect(getMonthPeriod(Date.parse(datetime))).toEqual({ periodStart, resetsAt });
});

test.each([
  ['2028-02-28T23:59:59.999Z', '2028-02-28', '2028-02-29T00:00:00.000Z'],
  ['2027-01-31T00:00:00.000Z', '2027-01-31', '2027-02-01T00:00:00.000Z'],
])('getDayPeriod at %s starts on %s', (datetime, periodStart, resetsAt) => {
  expect(getDayPeriod(Date.parse(datetime))).toEqual({ periodStart, resetsAt });
});
