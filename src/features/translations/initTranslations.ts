import { configureI18n, type SHARED_TRANSLATIONS } from '../../shared/i18n/configureI18n';
import about from './en/about.json';
import backup from './en/backup.json';
import body from './en/body.json';
import dose from './en/dose.json';
import exportArea from './en/export.json';
import forms from './en/forms.json';
import log from './en/log.json';
import plan from './en/plan.json';
import records from './en/records.json';
import recovery from './en/recovery.json';
import reminders from './en/reminders.json';
import report from './en/report.json';
import settings from './en/settings.json';
import today from './en/today.json';
import trends from './en/trends.json';
import wipe from './en/wipe.json';

const TRANSLATIONS = {
  about,
  backup,
  body,
  dose,
  export: exportArea,
  forms,
  log,
  plan,
  records,
  recovery,
  reminders,
  report,
  settings,
  today,
  trends,
  wipe,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof SHARED_TRANSLATIONS & typeof TRANSLATIONS };
  }
}

export function initTranslations(): void {
  configureI18n(TRANSLATIONS);
}
