import { filterByQuery, filterByType } from '../../src/features/log/filterTimeline';
import { buildTimeline, getFullRange } from '../../src/features/records/timeline';
import { listMonthWeeks } from '../../src/shared/dates/calendar';
import { resolveRange, sliceByDate } from '../../src/shared/dates/dateRange';
import { buildRecords, TODAY } from '../support/builders';

const listIds = days =>
  days.flatMap(day => [...day.doses, day.bodyDay].filter(Boolean)).map(record => record.id);

const records = buildRecords({
  plans: [{ name: 'Früh' }],
  doses: [{ planId: 'plan-0' }, { notes: 'At the café, didn’t\nrush (2.5)' }],
  bodyDays: [
    { date: '2027-01-04', waistCm: 96 },
    { date: '2027-01-05', symptoms: { Übelkeit: 2 } },
    { date: '2027-01-06', weightKg: 88, symptoms: { Schweiß: 1 } },
  ],
});

test.each([
  ['dose', ['dose-0', 'dose-1']],
  ['body', ['day-0', 'day-2']],
  ['symptom', ['day-1', 'day-2']],
])('the type filter "%s" lists %j', (type, expectedIds) => {
  expect(listIds(filterByType(buildTimeline(records), type))).toEqual(expectedIds);
});

test.each([
  ['FRUH', ['dose-0']],
  [' cafe ', ['dose-1']],
  ["didn't rush", ['dose-1']],
  ['(2.', ['dose-1']],
  ['ubel', ['day-1']],
  ['schweiss', ['day-2']],
  ['.*', []],
])('the search "%s" finds %j', (query, expectedIds) => {
  expect(listIds(filterByQuery(buildTimeline(records), query, records.plans))).toEqual(expectedIds);
});

test.each([
  ['7d', '2027-01-01'],
  ['30d', '2026-12-09'],
  ['90d', '2026-10-10'],
  ['1y', '2026-01-08'],
])('the range %s runs from %s through today', (kind, start) => {
  expect(resolveRange({ kind }, TODAY)).toEqual({ start, end: TODAY });
});

test('a range holds exactly its whole local days', () => {
  const instants = [
    '2026-12-31T22:59:59.999Z',
    '2026-12-31T23:00:00.000Z',
    '2027-01-02T22:59:59.999Z',
    '2027-01-02T23:00:00.000Z',
  ];
  const timeline = buildTimeline(buildRecords({ doses: instants.map(takenAt => ({ takenAt })) }));
  expect(listIds(sliceByDate(timeline, { start: '2027-01-01', end: '2027-01-02' }))).toEqual([
    'dose-1',
    'dose-2',
  ]);
});

test('all time includes an entry dated tomorrow', () => {
  const timeline = buildTimeline(
    buildRecords({ bodyDays: [{ date: '2027-01-08', weightKg: 88 }] }),
  );
  expect(getFullRange(timeline, TODAY)).toEqual({ start: TODAY, end: '2027-01-08' });
});

test.each([
  [1, 4],
  [0, 5],
  [6, 6],
])('with first weekday %i, 1 January 2027 is in column %i', (firstWeekday, columnIndex) => {
  expect(listMonthWeeks(TODAY, firstWeekday)[0].indexOf('2027-01-01')).toBe(columnIndex);
});

test('a leap February lists 29 days', () => {
  expect(listMonthWeeks('2028-02-10', 1).flat().filter(Boolean)).toHaveLength(29);
});
