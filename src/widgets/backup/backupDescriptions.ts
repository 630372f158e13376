import { t } from 'i18next';
import type { Records } from '../../features/records/model';
import type { BackupFile } from '../../features/storage/backupFiles';
import { toLocalDate, toLocalTime, type LocalDate } from '../../shared/dates/localDate';
import type { Formatter } from '../../shared/region/formatter';

export type CountTexts = { doses: string; bodyDays: string };

export function describeCounts(records: Records): CountTexts {
  return {
    doses: t('records.doseCount', { count: records.doses.length }),
    bodyDays: t('records.bodyDayCount', { count: records.bodyDays.length }),
  };
}

export function describeBackupTime(
  { createdAt }: BackupFile,
  { formatter, today }: { formatter: Formatter; today: LocalDate },
): string {
  return toLocalDate(createdAt) === today
    ? t('dates.todayWith', { detail: formatter.formatTime(toLocalTime(createdAt)) })
    : formatter.formatDateTime(createdAt);
}
