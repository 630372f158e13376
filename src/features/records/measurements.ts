import type { NumberLimits } from '../../shared/numbers/parseTypedNumber';
import { roundDecimals } from '../../shared/numbers/roundDecimals';
import { LIMITS } from './limits';
import type { BodyDay, DisplayUnits, LengthUnit, WeightUnit } from './model';

/** The measurement fields of a `BodyDay`. */
export const MEASUREMENTS = ['weightKg', 'waistCm'] as const;
export type Measurement = (typeof MEASUREMENTS)[number];

const METRIC_FACTORS = { kg: 1, lb: 0.45359237, cm: 1, in: 2.54 };

export function hasMeasurement(bodyDay: Pick<BodyDay, Measurement>): boolean {
  return bodyDay.weightKg !== null || bodyDay.waistCm !== null;
}

export function getDisplayUnit(
  measurement: Measurement,
  units: DisplayUnits,
): WeightUnit | LengthUnit {
  return measurement === 'weightKg' ? units.weightUnit : units.lengthUnit;
}

/** Converts a typed value to its stored metric value, unrounded. */
export function toMetricValue(
  value: number,
  measurement: Measurement,
  units: DisplayUnits,
): number {
  return value * METRIC_FACTORS[getDisplayUnit(measurement, units)];
}

/** Converts a stored metric value to the display unit, at the precision of entry. */
export function toDisplayValue(
  value: number,
  measurement: Measurement,
  units: DisplayUnits,
): number {
  const factor = METRIC_FACTORS[getDisplayUnit(measurement, units)];
  return roundDecimals(value / factor, LIMITS[measurement].maxDecimals);
}

/** Returns the limits in the display unit, rounded inward so that both bounds are accepted. */
export function getDisplayLimits(measurement: Measurement, units: DisplayUnits): NumberLimits {
  const { min, max, maxDecimals } = LIMITS[measurement];
  const factor = METRIC_FACTORS[getDisplayUnit(measurement, units)];
  const scale = 10 ** maxDecimals;
  return {
    min: Math.ceil((min / factor) * scale) / scale,
    max: Math.floor((max / factor) * scale) / scale,
    maxDecimals,
  };
}
