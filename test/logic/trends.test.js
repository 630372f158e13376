import fc from 'fast-check';
import { buildTimeline } from '../../src/features/records/timeline';
import {
  findNearestIndex,
  getPointPosition,
  layoutLineChart,
} from '../../src/features/trends/chartLayout';
import { downsampleSeries } from '../../src/features/trends/downsample';
import {
  averageByWeek,
  buildMeasurementSeries,
  buildSymptomSeries,
  computeFigures,
} from '../../src/features/trends/series';
import { getIsoWeekKey } from '../../src/shared/dates/calendar';
import { addDays, toDayNumber } from '../../src/shared/dates/localDate';
import isoWeekCases from '../cases/iso-weeks.json';
import { buildContext, buildRecords, IMPERIAL_UNITS, TIME_ZONES, TODAY } from '../support/builders';

const FRAME = { x: 0, y: 0, width: 330, height: 150 };

const createPoint = (date, value) => ({ date, dayNumber: toDayNumber(date), value });
const createDailyPoints = values =>
  values.map((value, index) => createPoint(addDays(TODAY, index), value));

function layoutChart(points, doseDays = []) {
  const range = { start: points[0].date, end: points.at(-1).date };
  return layoutLineChart(points, doseDays, {
    frame: FRAME,
    range,
    fontSize: 11,
    formatter: buildContext().formatter,
  });
}

describe.each(TIME_ZONES)('in %s', zone => {
  test.each(isoWeekCases)('$date is in $week', ({ date, week }) => {
    setTimeZone(zone);
    expect(getIsoWeekKey(date)).toBe(week);
  });
});

test('weekly averages group by ISO week across a year boundary', () => {
  const weeks = averageByWeek(isoWeekCases.map(({ date }, index) => createPoint(date, 80 + index)));
  expect(
    weeks.map(({ date, value, entryCount }) => [getIsoWeekKey(date), value, entryCount]),
  ).toEqual([
    ['2025-W52', 80, 1],
    ['2026-W01', 81.5, 2],
    ['2026-W53', 84, 3],
    ['2027-W01', 86, 1],
    ['2027-W52', 87, 1],
  ]);
});

test('the change equals the displayed last value minus the displayed first', () => {
  const bodyDays = [
    { date: '2027-01-01', weightKg: 90 },
    { date: '2027-01-02', weightKg: 89 },
  ];
  const points = buildMeasurementSeries(
    buildTimeline(buildRecords({ bodyDays })),
    'weightKg',
    IMPERIAL_UNITS,
  );
  expect(computeFigures(points)).toEqual({
    first: 198.42,
    last: 196.21,
    min: 196.21,
    max: 198.42,
    change: -2.21,
  });
});

test('symptoms are ordered by their count of entries', () => {
  const bodyDays = [
    { date: '2027-01-01', symptoms: { Dizzy: 1, Tired: 2 } },
    { symptoms: { Tired: 4 } },
  ];
  const series = buildSymptomSeries(buildTimeline(buildRecords({ bodyDays })));
  expect(series.map(({ name, points }) => [name, points.map(point => point.value)])).toEqual([
    ['Tired', [2, 4]],
    ['Dizzy', [1]],
  ]);
});

test('points are spaced by time', () => {
  const points = [0, 1, 10].map(offset => createPoint(addDays(TODAY, offset), 88));
  const [first, second, third] = points.map(
    point => getPointPosition(layoutChart(points), point).x,
  );
  expect((third - first) / (second - first)).toBeCloseTo(10);
});

test('every value lies within the value axis', () => {
  const offsetsArbitrary = fc
    .constantFrom(0, 5, 100, 3000, 38000)
    .chain(span => fc.array(fc.nat(span), { minLength: 1 }));
  fc.assert(
    fc.property(fc.integer({ min: 1182, max: 40000 }), offsetsArbitrary, (base, offsets) => {
      const values = offsets.map(offset => (base + offset) / 100);
      const [axisMin, axisMax] = layoutChart(createDailyPoints(values)).scaleY.domain();
      expect(axisMin).toBeLessThanOrEqual(Math.min(...values));
      expect(axisMax).toBeGreaterThanOrEqual(Math.max(...values));
      expect(axisMax).toBeGreaterThan(axisMin);
    }),
    { numRuns: 3000 },
  );
});

test('downsampling keeps the first, last, lowest and highest value', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 20, max: 400 }), { minLength: 1, maxLength: 500, size: 'max' }),
      values => {
        const points = createDailyPoints(values);
        expect(computeFigures(downsampleSeries(points, 25))).toEqual(computeFigures(points));
      },
    ),
  );
});

test('downsampling keeps at most two points per bucket, besides the ends', () => {
  const points = createDailyPoints(Array.from({ length: 1000 }, (_, index) => 80 + (index % 7)));
  expect(downsampleSeries(points, 25).length).toBeLessThanOrEqual(82);
});

test.each([
  [4, 'dashed lines', true],
  [52, 'short ticks', false],
])('%i doses are drawn as %s', (doseCount, _description, isDashed) => {
  const points = createDailyPoints(Array(60).fill(88));
  const markers = layoutChart(points, points.slice(0, doseCount)).shapes.find(
    shape => shape.stroke === 'dose',
  );
  expect(markers.dashPattern !== undefined).toBe(isDashed);
});

test('a touch selects the nearest date', () => {
  const points = [0, 1, 100].map(offset => createPoint(addDays(TODAY, offset), 88));
  const chart = layoutChart(points);
  expect([0, 100, 250, 400].map(x => findNearestIndex(points, chart, x))).toEqual([0, 1, 2, 2]);
});
