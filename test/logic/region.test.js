import { getDateOrder } from '../../src/shared/region/region';
import { buildContext } from '../support/builders';

test.each([
  ['en-US', 'MDY'],
  ['en-GB', 'DMY'],
  ['de-DE', 'DMY'],
  ['ja-JP', 'YMD'],
  ['ar-EG', 'DMY'],
  ['th-TH', 'DMY'],
])('%s orders dates as %s', (languageTag, dateOrder) => {
  expect(getDateOrder(languageTag)).toBe(dateOrder);
});

test.each([
  ['en-GB', 'Mon 28 Dec 2026, 00:05'],
  ['en-US', 'Mon, Dec 28, 2026, 12:05 AM'],
  ['ja-JP', 'Mon 2026 Dec 28, 00:05'],
])('%s displays %s', (locale, expected) => {
  expect(buildContext(locale).formatter.formatDateTime('2026-12-27T23:05:00.000Z')).toBe(expected);
});

test.each([
  ['2027-01-07', 'today'],
  ['2027-01-08', 'tomorrow'],
  ['2027-01-11', 'in 4 days'],
  ['2027-01-06', 'yesterday'],
  ['2027-01-04', '3 days ago'],
])('%s is "%s"', (date, expected) => {
  expect(buildContext().formatter.formatRelativeDay(date)).toBe(expected);
});

test.each([
  [-2, '−2'],
  [1000.5, '+1000,5'],
  [-0, '0'],
])('a change of %d is displayed as %s in German', (change, expected) => {
  expect(buildContext('de-DE').formatter.formatSignedNumber(change)).toBe(expected);
});
