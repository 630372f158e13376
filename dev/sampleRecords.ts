import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { createAuditTimestamps } from '../src/features/records/identity';
import {
  createEmptyRecords,
  SEVERITIES,
  SITES,
  type Plan,
  type Records,
} from '../src/features/records/model';
import {
  addDays,
  MINUTE_MS,
  toEpochMs,
  toLocalDate,
  toTimestamp,
} from '../src/shared/dates/localDate';
import { getTimeZoneName } from '../src/shared/dates/timeZone';
import { roundDecimals } from '../src/shared/numbers/roundDecimals';

const SYMPTOM_NAMES = ['Nausea', 'Tired', 'Headache', 'Dizzy', 'Heartburn', 'Tired legs'];
const NOTES = ['', '', '', 'After breakfast', 'Before a trip, at the café', 'At home'];

type SampleOptions = {
  yearCount: number;
  now: number;
  seed?: number;
  usesMetricSystem?: boolean;
  intervalDays?: number;
  /** By default zero to two. */
  symptomsPerDay?: number;
};

/** Generates deterministic records that end today: a body day daily, and a dose per interval. */
export function createSampleRecords({
  yearCount,
  now,
  seed = 1,
  usesMetricSystem = true,
  intervalDays = 7,
  symptomsPerDay,
}: SampleOptions): Records {
  const generator = xoroshiro128plus(seed);
  const drawInteger = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);
  const drawItem = <Item>(items: readonly Item[]): Item => items[drawInteger(0, items.length - 1)];
  const drawId = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawInteger(0, 15).toString(16));

  const dayCount = Math.round(yearCount * 365.25);
  const firstDate = addDays(toLocalDate(now), 1 - dayCount);
  // The last weekly dose is three days ago.
  const firstDoseIndex = (dayCount - 4) % intervalDays;
  const anchorAt = toEpochMs(addDays(firstDate, firstDoseIndex), '09:00');
  const timeZone = getTimeZoneName();
  const plan: Plan = {
    id: drawId(),
    name: intervalDays === 7 ? 'My weekly plan' : 'My plan',
    route: 'injection',
    usualDoseMg: 2.5,
    intervalDays,
    anchorAt: toTimestamp(anchorAt),
    status: 'active',
    ...createAuditTimestamps(anchorAt),
  };
  const records = createEmptyRecords(usesMetricSystem);
  records.plans.push(plan);
  records.preferences.disclaimerAccepted = true;

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = addDays(firstDate, dayIndex);
    const enteredAt = Math.min(now, toEpochMs(date, '09:00') + drawInteger(-20, 40) * MINUTE_MS);
    const timestamps = createAuditTimestamps(enteredAt);
    if (dayIndex % intervalDays === firstDoseIndex) {
      records.doses.push({
        id: drawId(),
        planId: plan.id,
        takenAt: toTimestamp(enteredAt),
        tz: timeZone,
        amountMg: plan.usualDoseMg,
        route: plan.route,
        site: drawItem(SITES),
        notes: drawItem(NOTES),
        ...timestamps,
      });
    }

    const bodyDayId = drawId();
    const drift = 3 * Math.sin(dayIndex / 230) + 1.2 * Math.sin(dayIndex / 26);
    records.bodyDays.push({
      id: bodyDayId,
      date,
      weightKg: roundDecimals(88 + drift + drawInteger(-2, 2) / 10, 1),
      waistCm:
        (dayCount - 1 - dayIndex) % 7 === 0
          ? roundDecimals(96 + drift + drawInteger(-4, 4) / 10, 1)
          : null,
      ...timestamps,
    });

    const firstNameIndex = Math.min(drawInteger(0, 5), drawInteger(0, 5));
    const symptomCount = symptomsPerDay ?? drawInteger(0, 2);
    for (let offset = 0; offset < symptomCount; offset += 1) {
      const name = SYMPTOM_NAMES[(firstNameIndex + offset) % SYMPTOM_NAMES.length];
      records.symptoms.push({ id: drawId(), bodyDayId, name, severity: drawItem(SEVERITIES) });
    }
  }
  return records;
}
