import { t } from 'i18next';
import type { Formatter } from '../../shared/region/formatter';
import { joinWithDots } from '../../shared/text/joinText';
import { getDisplayUnit, toDisplayValue, type Measurement } from './measurements';
import type { BodyDay, DisplayUnits, Dose, Plan, Symptom } from './model';

export function describeAmount(amountMg: number, formatter: Formatter): string {
  return `${formatter.formatNumber(amountMg)} ${t('records.units.mg')}`;
}

/** As in "Injection · 2.5 mg · every 7 days". */
export function describePlan(plan: Plan, formatter: Formatter): string {
  return joinWithDots(
    t(`records.routes.${plan.route}`),
    describeAmount(plan.usualDoseMg, formatter),
    t('records.interval', { count: plan.intervalDays }),
  );
}

export function describeUnit(measurement: Measurement, units: DisplayUnits): string {
  return t(`records.units.${getDisplayUnit(measurement, units)}`);
}

/** As in "88 kg · Waist 96.5 cm". Returns an empty string for a day without measurements. */
export function describeMeasurements(
  { weightKg, waistCm }: BodyDay,
  units: DisplayUnits,
  formatter: Formatter,
): string {
  const describeValue = (value: number, measurement: Measurement): string =>
    `${formatter.formatNumber(toDisplayValue(value, measurement, units))} ${describeUnit(measurement, units)}`;

  return joinWithDots(
    weightKg !== null && describeValue(weightKg, 'weightKg'),
    waistCm !== null && `${t('records.measurements.waistCm')} ${describeValue(waistCm, 'waistCm')}`,
  );
}

/** As in "Nausea 2/5". */
export function describeSymptom(symptom: Symptom): string {
  return `${symptom.name} ${t('records.severity', { severity: symptom.severity })}`;
}

/** The measurements of a day or, without any, "Symptoms". */
export function describeBodyDay(
  bodyDay: BodyDay,
  units: DisplayUnits,
  formatter: Formatter,
): string {
  return describeMeasurements(bodyDay, units, formatter) || t('body.symptoms');
}

/** As in "2.5 mg · Injection". */
export function describeDose(dose: Dose, formatter: Formatter): string {
  return joinWithDots(describeAmount(dose.amountMg, formatter), t(`records.routes.${dose.route}`));
}
