import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import { getDateOrder, getFirstWeekday, getPaperSize, type Region } from './region';

export function readRegion(): Region {
  const country = getCountry();
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    decimalSeparator,
    groupingSeparator,
    dateOrder: getDateOrder(`${getLocales()[0].languageCode}-${country}`),
    uses24HourClock: uses24HourClock(),
    firstWeekday: getFirstWeekday(country),
    usesMetricSystem: usesMetricSystem(),
    paperSize: getPaperSize(country),
  };
}
