import { memoizeByKey } from '../../shared/collections/memoizeByKey';
import { toOffsetTimestamp } from '../../shared/dates/timeZone';
import { roundDecimals } from '../../shared/numbers/roundDecimals';
import type { TimelineDay } from '../records/timeline';

// Excel reads UTF-8 as a legacy code page unless the file starts with a byte-order mark.
const BYTE_ORDER_MARK = '\ufeff';
const HEADER =
  'record_type,date_time,amount_mg,route,site,weight_kg,waist_cm,symptom,severity,notes';
const MAX_DECIMALS = 3;
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const REQUIRES_QUOTING = /[",\r\n]/;

function encodeText(text: string): string {
  const literal = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return REQUIRES_QUOTING.test(literal) ? `"${literal.replace(/"/g, '""')}"` : literal;
}

function encodeNumber(value: number | null): string {
  return value === null ? '' : String(roundDecimals(value, MAX_DECIMALS));
}

/** Builds an RFC 4180 file from `days`, oldest first. */
export function buildCsv(days: readonly TimelineDay[]): string {
  const encodeName = memoizeByKey(encodeText);
  const lines = [HEADER];
  for (const { date, doses, bodyDay, symptoms } of days) {
    if (bodyDay) {
      lines.push(
        `body,${date},,,,${encodeNumber(bodyDay.weightKg)},${encodeNumber(bodyDay.waistCm)},,,`,
      );
    }
    for (const { name, severity } of symptoms) {
      lines.push(`symptom,${date},,,,,,${encodeName(name)},${severity},`);
    }
    for (const { takenAt, amountMg, route, site, notes } of doses) {
      const dateTime = toOffsetTimestamp(takenAt);
      lines.push(`dose,${dateTime},${amountMg},${route},${site ?? ''},,,,,${encodeText(notes)}`);
    }
  }
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
