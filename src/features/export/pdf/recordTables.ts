import { t } from 'i18next';
import { memoizeByKey } from '../../../shared/collections/memoizeByKey';
import { describeAmount, describeUnit } from '../../records/descriptions';
import { MEASUREMENTS, toDisplayValue, type Measurement } from '../../records/measurements';
import type { DisplayUnits } from '../../records/model';
import { REPORT_DATE_STYLE, type ReportInput } from './reportInput';
import type { Table } from './tableBlocks';

const TAKEN_AT_STYLE = { ...REPORT_DATE_STYLE, weekday: 'short' } as const;

/** As in "Weight (kg)". */
export function getMeasurementTitle(measurement: Measurement, units: DisplayUnits): string {
  return `${t(`records.measurements.${measurement}`)} (${describeUnit(measurement, units)})`;
}

export function buildDoseTable({ days, formatter }: ReportInput): Table {
  const routeNames = t('records.routes', { returnObjects: true });
  const siteNames = t('records.sites', { returnObjects: true });
  const formatAmount = memoizeByKey((amountMg: number) => describeAmount(amountMg, formatter));
  return {
    title: t('export.types.dose'),
    columns: [
      { title: t('report.taken'), widthPercent: 28 },
      { title: t('dose.amount'), widthPercent: 12, isNumeric: true },
      { title: t('records.route'), widthPercent: 10.5 },
      { title: t('report.site'), widthPercent: 16.5 },
      { title: t('dose.notes'), widthPercent: 33 },
    ],
    rows: days
      .flatMap(day => day.doses)
      .map(dose => [
        formatter.formatDateTime(dose.takenAt, TAKEN_AT_STYLE),
        formatAmount(dose.amountMg),
        routeNames[dose.route],
        dose.site ? siteNames[dose.site] : '',
        dose.notes,
      ]),
  };
}

export function buildMeasurementTable({ days, formatter, units }: ReportInput): Table {
  const formatValue = (value: number | null, measurement: Measurement): string =>
    value === null ? '' : formatter.formatNumber(toDisplayValue(value, measurement, units));
  const rows: string[][] = [];
  for (const { date, bodyDay } of days) {
    if (bodyDay) {
      rows.push([
        formatter.formatDate(date, REPORT_DATE_STYLE),
        formatValue(bodyDay.weightKg, 'weightKg'),
        formatValue(bodyDay.waistCm, 'waistCm'),
      ]);
    }
  }
  return {
    title: t('export.types.body'),
    columns: [
      { title: t('forms.date'), widthPercent: 36 },
      ...MEASUREMENTS.map(measurement => ({
        title: getMeasurementTitle(measurement, units),
        widthPercent: 32,
        isNumeric: true,
      })),
    ],
    rows,
  };
}

export function buildSymptomTable({ days, formatter }: ReportInput): Table {
  return {
    title: t('export.types.symptom'),
    columns: [
      { title: t('forms.date'), widthPercent: 30 },
      { title: t('records.types.symptom'), widthPercent: 50 },
      { title: t('report.severity'), widthPercent: 20, isNumeric: true },
    ],
    rows: days.flatMap(({ date, symptoms }) =>
      symptoms.map(({ name, severity }) => [
        formatter.formatDate(date, REPORT_DATE_STYLE),
        name,
        String(severity),
      ]),
    ),
  };
}
