import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import type { DateRange } from './dateRange';
import { addDays, getWeekday, padTwoDigits, type LocalDate } from './localDate';

dayjs.extend(isoWeek);

// Day number 0 (1970-01-01) is a Thursday, three days after the Monday of its ISO week.
const EPOCH_DAYS_AFTER_MONDAY = 3;
export const MONDAY = 1;

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listWeekDates(date: LocalDate, firstWeekday: number): LocalDate[] {
  const start = getWeekStart(date, firstWeekday);
  return Array.from({ length: 7 }, (_, index) => addDays(start, index));
}

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function getMonthRange(date: LocalDate): DateRange {
  const start = getMonthStart(date);
  return { start, end: addDays(addMonths(start, 1), -1) };
}

/** Lists the weeks of the month that contains `date`. Cells of adjacent months are null. */
export function listMonthWeeks(date: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
  const { start, end } = getMonthRange(date);
  const weeks: (LocalDate | null)[][] = [];
  for (let day = getWeekStart(start, firstWeekday); day <= end; day = addDays(day, 7)) {
    weeks.push(
      listWeekDates(day, firstWeekday).map(cell => (cell >= start && cell <= end ? cell : null)),
    );
  }
  return weeks;
}

/** Returns an integer that is equal for exactly the dates of one ISO week. */
export function getIsoWeekIndex(dayNumber: number): number {
  return Math.floor((dayNumber + EPOCH_DAYS_AFTER_MONDAY) / 7);
}

/** Returns the ISO week with its week-year, as in "2026-W53". */
export function getIsoWeekKey(date: LocalDate): string {
  const day = dayjs(`${date}T12:00`);
  return `${day.isoWeekYear()}-W${padTwoDigits(day.isoWeek())}`;
}
