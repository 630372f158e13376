import { t } from 'i18next';
import type { DateRange } from '../dates/dateRange';
import {
  countDaysBetween,
  getWeekday,
  splitDate,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../dates/localDate';
import { roundDecimals } from '../numbers/roundDecimals';
import type { Region } from './region';

type NameLength = 'short' | 'long';

type DateStyle = {
  weekday?: NameLength;
  month?: NameLength;
  /** "auto", the default, omits the current year. */
  year?: 'auto' | 'always' | 'never';
};

/** Formats values for display in the phone's regional conventions. */
export type Formatter = {
  /** At most three decimals, no grouping, and a true minus sign. */
  formatNumber: (value: number) => string;
  /** As `formatNumber`, with a plus sign on positive values. */
  formatSignedNumber: (value: number) => string;
  formatFileSize: (sizeBytes: number) => string;
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  formatMonth: (date: LocalDate, length: NameLength) => string;
  formatWeekday: (date: LocalDate, length: NameLength | 'narrow') => string;
  formatTime: (time: LocalTime) => string;
  /** `style` defaults to a short weekday, as in "Mon 4 Jan, 09:12". */
  formatDateTime: (instant: Instant, style?: DateStyle) => string;
  /** "today", "tomorrow", "in 4 days", "yesterday" or "3 days ago". */
  formatRelativeDay: (date: LocalDate) => string;
};

export function createFormatter(region: Region, today: LocalDate): Formatter {
  const names = t('dates.names', { returnObjects: true });
  const currentYear = splitDate(today).year;

  function formatNumber(value: number): string {
    return String(roundDecimals(value, 3)).replace('.', region.decimalSeparator).replace('-', '−');
  }

  function formatSignedNumber(value: number): string {
    return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
  }

  function formatFileSize(sizeBytes: number): string {
    const kilobytes = Math.max(1, Math.round(sizeBytes / 1000));
    return kilobytes < 1000
      ? t('common.kilobytes', { size: kilobytes })
      : t('common.megabytes', { size: formatNumber(roundDecimals(kilobytes / 1000, 1)) });
  }

  function formatWeekday(date: LocalDate, length: NameLength | 'narrow'): string {
    return names.weekdays[length][getWeekday(date)];
  }

  function formatDate(date: LocalDate, style: DateStyle = {}): string {
    const { year, month, day } = splitDate(date);
    const hasYear = style.year === 'always' || (style.year !== 'never' && year !== currentYear);
    const monthName = names.months[style.month ?? 'short'][month - 1];
    const weekdaySeparator = region.dateOrder === 'MDY' ? ', ' : ' ';
    const prefix = style.weekday ? formatWeekday(date, style.weekday) + weekdaySeparator : '';
    switch (region.dateOrder) {
      case 'DMY':
        return `${prefix}${day} ${monthName}${hasYear ? ` ${year}` : ''}`;
      case 'MDY':
        return `${prefix}${monthName} ${day}${hasYear ? `, ${year}` : ''}`;
      case 'YMD':
        return `${prefix}${hasYear ? `${year} ` : ''}${monthName} ${day}`;
    }
  }

  function formatDateRange({ start, end }: DateRange): string {
    const endText = formatDate(end, { year: 'always' });
    return start === end ? endText : `${formatDate(start, { year: 'always' })} – ${endText}`;
  }

  function formatMonth(date: LocalDate, length: NameLength): string {
    const { year, month } = splitDate(date);
    const monthName = names.months[length][month - 1];
    return region.dateOrder === 'YMD' ? `${year} ${monthName}` : `${monthName} ${year}`;
  }

  function formatTime(time: LocalTime): string {
    if (region.uses24HourClock) {
      return time;
    }
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? names.am : names.pm}`;
  }

  function formatDateTime(instant: Instant, style: DateStyle = { weekday: 'short' }): string {
    return `${formatDate(toLocalDate(instant), style)}, ${formatTime(toLocalTime(instant))}`;
  }

  function formatRelativeDay(date: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) {
      return t('dates.today');
    }
    return t(dayCount > 0 ? 'dates.daysAhead' : 'dates.daysAgo', { count: Math.abs(dayCount) });
  }

  return {
    formatNumber,
    formatSignedNumber,
    formatFileSize,
    formatDate,
    formatDateRange,
    formatMonth,
    formatWeekday,
    formatTime,
    formatDateTime,
    formatRelativeDay,
  };
}
