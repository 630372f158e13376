import { sliceByDate, type DateRange } from '../../shared/dates/dateRange';
import { RECORD_TYPES, type RecordType } from '../records/model';
import { countDayRecords, type TimelineDay } from '../records/timeline';

export type RecordCounts = Record<RecordType, number>;

/** The records of one export. Excluded types are removed here, so no writer can emit them. */
export type ExportContent = {
  range: DateRange;
  types: readonly RecordType[];
  /** `bodyDay` is set only on days whose weight or waist is exported. */
  days: TimelineDay[];
  counts: RecordCounts;
};

export function countRecords(days: readonly TimelineDay[]): RecordCounts {
  const countType = (type: RecordType): number =>
    days.reduce((sum, day) => sum + countDayRecords(day, type), 0);
  return { dose: countType('dose'), body: countType('body'), symptom: countType('symptom') };
}

export function sumCounts(counts: RecordCounts): number {
  return RECORD_TYPES.reduce((sum, type) => sum + counts[type], 0);
}

export function collectExportContent(
  timeline: readonly TimelineDay[],
  range: DateRange,
  types: readonly RecordType[],
): ExportContent {
  const includesDoses = types.includes('dose');
  const includesBody = types.includes('body');
  const includesSymptoms = types.includes('symptom');
  const days = sliceByDate(timeline, range).map(day => ({
    date: day.date,
    doses: includesDoses ? day.doses : [],
    bodyDay: includesBody && countDayRecords(day, 'body') > 0 ? day.bodyDay : null,
    symptoms: includesSymptoms ? day.symptoms : [],
  }));
  return { range, types, days, counts: countRecords(days) };
}
