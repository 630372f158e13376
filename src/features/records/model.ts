import type { LocalDate, LocalTime } from '../../shared/dates/localDate';

export const SCHEMA_VERSION = 1;

export const ROUTES = ['injection', 'oral'] as const;
export const SITES = [
  'abdomen_l',
  'abdomen_r',
  'thigh_l',
  'thigh_r',
  'arm_l',
  'arm_r',
  'other',
] as const;
export const SEVERITIES = [1, 2, 3, 4, 5] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const LENGTH_UNITS = ['cm', 'in'] as const;
export const RECORD_TYPES = ['dose', 'body', 'symptom'] as const;

export type Route = (typeof ROUTES)[number];
export type Site = (typeof SITES)[number];
export type Severity = (typeof SEVERITIES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type RecordType = (typeof RECORD_TYPES)[number];

/** A UTC instant in the exact form of `Date.prototype.toISOString`, so it sorts as a string. */
type Timestamp = string;

export type AuditTimestamps = { createdAt: Timestamp; updatedAt: Timestamp };

export type Plan = AuditTimestamps & {
  id: string;
  name: string;
  route: Route;
  usualDoseMg: number;
  intervalDays: number;
  anchorAt: Timestamp;
  status: 'active' | 'archived';
};

export type Dose = AuditTimestamps & {
  id: string;
  planId: string | null;
  takenAt: Timestamp;
  /** IANA name of the phone's time zone when `takenAt` was entered. */
  tz: string;
  amountMg: number;
  route: Route;
  site: Site | null;
  notes: string;
};

export type BodyDay = AuditTimestamps & {
  id: string;
  date: LocalDate;
  weightKg: number | null;
  waistCm: number | null;
};

export type Symptom = { id: string; bodyDayId: string; name: string; severity: Severity };

export type DisplayUnits = { weightUnit: WeightUnit; lengthUnit: LengthUnit };

export type Preferences = DisplayUnits & {
  reminderEnabled: boolean;
  reminderTime: LocalTime;
  disclaimerAccepted: boolean;
  schemaVersion: number;
};

/** Everything that the data file holds. Values are immutable: a change builds a new object. */
export type Records = {
  /** In order of creation. */
  plans: Plan[];
  /** Sorted by ascending `takenAt`. */
  doses: Dose[];
  /** Sorted by ascending `date`. */
  bodyDays: BodyDay[];
  symptoms: Symptom[];
  preferences: Preferences;
};

export function createEmptyRecords(usesMetricSystem: boolean): Records {
  return {
    plans: [],
    doses: [],
    bodyDays: [],
    symptoms: [],
    preferences: {
      weightUnit: usesMetricSystem ? 'kg' : 'lb',
      lengthUnit: usesMetricSystem ? 'cm' : 'in',
      reminderEnabled: false,
      reminderTime: '09:00',
      disclaimerAccepted: false,
      schemaVersion: SCHEMA_VERSION,
    },
  };
}
