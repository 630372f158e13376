import { saveBodyDay } from '../../src/features/records/bodyDays';
import { saveDose } from '../../src/features/records/doses';
import { createEmptyRecords } from '../../src/features/records/model';
import { addPlan } from '../../src/features/records/plans';
import { updatePreferences } from '../../src/features/records/preferences';
import { createFormatter } from '../../src/shared/region/formatter';

/** Thursday 7 January 2027, 10:24 in Europe/Berlin. */
export const NOW = Date.parse('2027-01-07T09:24:00.000Z');
export const TODAY = '2027-01-07';
export const DAY_MS = 86_400_000;

// A start-of-image marker and a frame header for 1240 x 1755 pixels with three components.
export const JPEG_BASE64 = '/9j/wAARCAbbBNgDASIAAhEBAxEB/9k=';

export const METRIC_UNITS = { weightUnit: 'kg', lengthUnit: 'cm' };
export const IMPERIAL_UNITS = { weightUnit: 'lb', lengthUnit: 'in' };

// Santiago and Havana change their clocks at midnight, Nuuk at 23:00, Lord Howe by half an hour.
export const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const BRITISH_REGION = {
  decimalSeparator: '.',
  groupingSeparator: ',',
  dateOrder: 'DMY',
  uses24HourClock: true,
};
const REGIONS = {
  'en-GB': BRITISH_REGION,
  'en-US': { ...BRITISH_REGION, dateOrder: 'MDY', uses24HourClock: false },
  'de-DE': { ...BRITISH_REGION, decimalSeparator: ',', groupingSeparator: '.' },
  'ja-JP': { ...BRITISH_REGION, dateOrder: 'YMD' },
};

export function buildContext(locale = 'en-GB', units = METRIC_UNITS) {
  const region = REGIONS[locale];
  return {
    formatter: createFormatter(region, TODAY),
    groupingSeparator: region.groupingSeparator,
    units,
    today: TODAY,
  };
}

export function buildPlanInput(overrides) {
  return {
    id: 'plan-0',
    name: 'My weekly plan',
    route: 'injection',
    usualDoseMg: 2.5,
    intervalDays: 7,
    anchorAt: '2027-01-04T08:00:00.000Z',
    ...overrides,
  };
}

export function buildDoseInput(overrides) {
  return {
    id: 'dose-0',
    planId: null,
    takenAt: '2027-01-04T08:12:00.000Z',
    tz: 'Europe/Berlin',
    amountMg: 2.5,
    route: 'injection',
    site: null,
    notes: '',
    ...overrides,
  };
}

/** `symptoms` maps each name to its severity. */
export function buildBodyInput({ id = 'day-0', symptoms = {}, ...overrides }) {
  return {
    id,
    date: TODAY,
    weightKg: null,
    waistCm: null,
    symptoms: Object.entries(symptoms).map(([name, severity], index) => ({
      id: `${id}-${index}`,
      name,
      severity,
    })),
    ...overrides,
  };
}

/** Builds records from lists of field overrides. Ids are "plan-0", "dose-0", "day-0" and so on. */
export function buildRecords({ plans = [], doses = [], bodyDays = [], preferences } = {}) {
  let records = updatePreferences(createEmptyRecords(true), {
    disclaimerAccepted: true,
    ...preferences,
  });
  plans.forEach((plan, index) => {
    records = addPlan(records, buildPlanInput({ id: `plan-${index}`, ...plan }), NOW);
  });
  doses.forEach((dose, index) => {
    records = saveDose(records, buildDoseInput({ id: `dose-${index}`, ...dose }), NOW);
  });
  bodyDays.forEach((bodyDay, index) => {
    records = saveBodyDay(records, buildBodyInput({ id: `day-${index}`, ...bodyDay }), NOW);
  });
  return records;
}

/** Returns records that differ for each `version`. */
export function buildVersionedRecords(version) {
  return buildRecords({ plans: [{}], doses: [{ notes: `Version ${version} – é 😀` }] });
}
