import { t } from 'i18next';
import { parseTypedNumber, type NumberLimits } from '../../shared/numbers/parseTypedNumber';
import type { Formatter } from '../../shared/region/formatter';
import type { FieldError } from '../../shared/ui/fieldError';
import type { LengthUnit, WeightUnit } from '../records/model';

export type NumberContext = { formatter: Formatter; groupingSeparator: string };

/** `value` is null for an empty or invalid field. Only an invalid field has an `error`. */
export type NumberFieldResult = { value: number | null; error?: FieldError };

type FieldUnit = 'mg' | 'days' | WeightUnit | LengthUnit;

const UNIT_SUFFIXES: Record<FieldUnit, string[]> = {
  mg: ['mg'],
  days: ['d', 'day', 'days'],
  kg: ['kg', 'kgs'],
  lb: ['lb', 'lbs'],
  cm: ['cm'],
  in: ['in', 'inch', 'inches', '"', '”', '″'],
};

/** True for text such as "8" or "0." that further digits can raise to `limits.min`. */
function isIncompleteNumber(text: string, limits: NumberLimits): boolean {
  const isZeroSoFar = /^0?[.,]0*$/.test(text);
  const isShortInteger = /^\d+$/.test(text) && Number(text) < limits.min;
  return limits.maxDecimals > 0 && (isZeroSoFar || isShortInteger);
}

export function validateNumberField(
  text: string,
  limits: NumberLimits,
  unit: FieldUnit,
  { formatter, groupingSeparator }: NumberContext,
): NumberFieldResult {
  const parsed = parseTypedNumber(text, {
    ...limits,
    groupingSeparator,
    unitSuffixes: UNIT_SUFFIXES[unit],
  });
  if (parsed.status === 'valid') {
    return { value: parsed.value };
  }
  if (parsed.status === 'required') {
    return { value: null };
  }

  const { formatNumber } = formatter;
  const parameters = {
    min: formatNumber(limits.min),
    max: formatNumber(limits.max),
    maxDecimals: limits.maxDecimals,
    unit: t(`records.units.${unit}`),
  };
  let message: string;
  if (limits.maxDecimals === 0) {
    message = t('forms.number.wholeNumber', parameters);
  } else if (parsed.status === 'ambiguous') {
    message = t('forms.number.ambiguous', {
      asDecimal: formatNumber(parsed.asDecimal),
      asGrouped: formatNumber(parsed.asGrouped),
    });
  } else {
    message = t(`forms.number.${parsed.status}`, parameters);
  }
  return { value: null, error: { message, isIncomplete: isIncompleteNumber(text, limits) } };
}
