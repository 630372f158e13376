import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.json';
import dates from './en/dates.json';

export const SHARED_TRANSLATIONS = { common, dates };

/** Initialises i18next synchronously with the shared wording and `translations`. */
export function configureI18n(translations: object): void {
  i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: { ...SHARED_TRANSLATIONS, ...translations } } },
    initAsync: false,
    // Nothing is rendered as HTML, and escaping would corrupt users' text.
    interpolation: { escapeValue: false },
  });
}
