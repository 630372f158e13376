export type DateOrder = 'DMY' | 'MDY' | 'YMD';

/** The phone's regional conventions. */
export type Region = {
  decimalSeparator: string;
  groupingSeparator: string;
  dateOrder: DateOrder;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
  usesMetricSystem: boolean;
  paperSize: 'A4' | 'Letter';
};

// Country lists follow Unicode CLDR's supplemental weekData and measurementData.
const SUNDAY_FIRST_COUNTRIES = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT ' +
  'MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');
const SATURDAY_FIRST_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const LETTER_PAPER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getFirstWeekday(country: string): number {
  if (SUNDAY_FIRST_COUNTRIES.includes(country)) {
    return 0;
  }
  return SATURDAY_FIRST_COUNTRIES.includes(country) ? 6 : 1;
}

export function getPaperSize(country: string): Region['paperSize'] {
  return LETTER_PAPER_COUNTRIES.includes(country) ? 'Letter' : 'A4';
}

/** Derives the field order from a formatted sample, since `formatToParts` is unreliable on iOS. */
export function getDateOrder(languageTag: string): DateOrder {
  const sample = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory-nu-latn`).format(
    new Date(2033, 10, 22, 12),
  );
  const monthIndex = sample.indexOf('11');
  if (sample.indexOf('33') < monthIndex) {
    return 'YMD';
  }
  return monthIndex < sample.indexOf('22') ? 'MDY' : 'DMY';
}
