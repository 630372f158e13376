import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { findLoggedDose } from '../../src/features/schedule/loggedDose';
import {
  getAdjacentPlannedInstants,
  getPlannedInstant,
  isPlannedDate,
} from '../../src/features/schedule/plannedDates';
import {
  addDays,
  countDaysBetween,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from '../../src/shared/dates/localDate';
import doseLoggedCases from '../cases/dose-logged.json';
import plannedDateCases from '../cases/planned-dates.json';
import { buildContext, DAY_MS, TIME_ZONES } from '../support/builders';

test.each(plannedDateCases)(
  'planned dates: $why',
  ({ zone, anchorAt, intervalDays, now, why: _why, ...expected }) => {
    setTimeZone(zone);
    const { next, previous } = getAdjacentPlannedInstants(
      { anchorAt, intervalDays },
      Date.parse(now),
    );
    const weekday = buildContext().formatter.formatWeekday(toLocalDate(next), 'short');

    expect({
      next: toTimestamp(next),
      nextLocal: `${weekday} ${toLocalDate(next)} ${toLocalTime(next)}`,
      daysUntil: countDaysBetween(toLocalDate(now), toLocalDate(next)),
      previous: previous && toTimestamp(previous),
      daysSince: previous && countDaysBetween(toLocalDate(previous), toLocalDate(now)),
    }).toEqual(expected);
  },
);

test.each(doseLoggedCases)('dose logged: $why', ({ zone, takenAt, marks, ...schedule }) => {
  setTimeZone(zone);
  const plannedInstants = Array.from({ length: 10 }, (_, index) =>
    getPlannedInstant(schedule, index),
  );
  const markedInstants = plannedInstants.filter(instant => findLoggedDose([{ takenAt }], instant));
  expect(markedInstants.map(toTimestamp)).toEqual(marks);
});

test('the nearest of several doses marks a planned date', () => {
  const doses = ['01:00', '07:00', '08:30', '15:00'].map(time => ({
    takenAt: `2027-01-04T${time}:00.000Z`,
  }));
  expect(findLoggedDose(doses, Date.parse('2027-01-04T08:00:00.000Z'))).toBe(doses[2]);
});

describe.each(TIME_ZONES)('against Temporal in %s', zone => {
  const QUARTER_HOUR_MS = 900_000;
  const toZoned = epochMs =>
    Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(zone);

  // Anchors lie between 22:00 and 04:00 local time, the hours in which clocks change.
  const scheduleArbitrary = fc
    .record({
      dayOffset: fc.nat(730),
      quarterHours: fc.nat(24),
      intervalDays: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 31 })),
    })
    .map(({ dayOffset, quarterHours, intervalDays }) => {
      const evening = Temporal.ZonedDateTime.from(`2025-01-01T22:00[${zone}]`).add({
        days: dayOffset,
      });
      return {
        anchorAt: toTimestamp(evening.epochMilliseconds + quarterHours * QUARTER_HOUR_MS),
        intervalDays,
      };
    });

  /** Returns a time near the zone's first clock change after the anchor, if it has one. */
  function getTimeNearTransition({ anchorAt }, quarterHours) {
    const anchor = toZoned(Date.parse(anchorAt));
    const transition = anchor.getTimeZoneTransition('next') ?? anchor;
    return transition.epochMilliseconds + quarterHours * QUARTER_HOUR_MS;
  }

  function listReferenceDatesAround({ anchorAt, intervalDays }, now) {
    const anchor = toZoned(Date.parse(anchorAt));
    const firstIndex = Math.max(
      0,
      Math.floor((now - anchor.epochMilliseconds) / DAY_MS / intervalDays) - 3,
    );
    return Array.from({ length: 8 }, (_, offset) =>
      anchor.add({ days: (firstIndex + offset) * intervalDays }),
    );
  }

  function assertProperty(assertAgreement) {
    setTimeZone(zone);
    fc.assert(
      fc.property(
        scheduleArbitrary,
        fc.integer({ min: -200, max: 200 }),
        (schedule, quarterHours) => {
          const now = getTimeNearTransition(schedule, quarterHours);
          assertAgreement(schedule, now, listReferenceDatesAround(schedule, now));
        },
      ),
      { numRuns: 150 },
    );
  }

  test('the next and the previous planned date agree', () => {
    assertProperty((schedule, now, referenceDates) => {
      const instants = referenceDates.map(date => date.epochMilliseconds);
      expect(getAdjacentPlannedInstants(schedule, now)).toEqual({
        next: instants.find(instant => instant > now),
        previous: instants.findLast(instant => instant <= now) ?? null,
      });
    });
  });

  test('day counts agree', () => {
    assertProperty((_schedule, now, [referenceDate]) => {
      const expectedDays = toZoned(now).toPlainDate().until(referenceDate.toPlainDate()).days;
      expect(countDaysBetween(toLocalDate(now), toLocalDate(referenceDate.epochMilliseconds))).toBe(
        expectedDays,
      );
    });
  });

  test('the dates outlined in a calendar agree', () => {
    assertProperty((schedule, now, referenceDates) => {
      const dates = [-1, 0, 1].map(offset => addDays(toLocalDate(now), offset));
      const expectedDates = referenceDates.map(date => date.toPlainDate().toString());
      expect(dates.filter(date => isPlannedDate(schedule, date))).toEqual(
        dates.filter(date => expectedDates.includes(date)),
      );
    });
  });
});
