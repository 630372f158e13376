import type { LocalDate } from '../../../shared/dates/localDate';
import type { Formatter } from '../../../shared/region/formatter';
import type { Region } from '../../../shared/region/region';
import type { DisplayUnits, Plan } from '../../records/model';
import type { ExportContent } from '../exportContent';

export type ReportInput = ExportContent & {
  plans: readonly Plan[];
  units: DisplayUnits;
  formatter: Formatter;
  paperSize: Region['paperSize'];
  timeZone: string;
  today: LocalDate;
};

/** Dates in a report always include the year. */
export const REPORT_DATE_STYLE = { year: 'always' } as const;
