export type NumberLimits = { min: number; max: number; maxDecimals: number };

export type TypedNumber =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; asDecimal: number; asGrouped: number }
  | { status: 'required' | 'notANumber' | 'tooManyDecimals' | 'outOfRange' };

type ParseOptions = NumberLimits & {
  groupingSeparator: string;
  /** Lower-case spellings of the field's own unit that may follow the number. */
  unitSuffixes: readonly string[];
};

// Arabic-Indic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
const NON_LATIN_DIGIT =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\u1040-\u1049\uff10-\uff19]/g;
const ZERO_CODE_UNITS = [0xff10, 0x1040, 0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];
const INVISIBLE_MARK = /[\u061c\u200b-\u200f\u202a-\u202e]/g;
const NUMBER_PATTERN = /^([-−+]?)(\d*)(?:([.,٫])(\d*))?\s*(\D*)$/;

function toLatinDigit(digit: string): string {
  const codeUnit = digit.charCodeAt(0);
  const zero = ZERO_CODE_UNITS.find(candidate => candidate <= codeUnit) ?? codeUnit;
  return String(codeUnit - zero);
}

// NFKC is unsuitable here: it would read "2²" as 22.
function normalizeNumberText(text: string): string {
  return text
    .replace(NON_LATIN_DIGIT, toLatinDigit)
    .replace(INVISIBLE_MARK, '')
    .replace(/．/g, '.')
    .replace(/，/g, ',')
    .trim()
    .toLowerCase();
}

/** Parses all of `text` as one number, with point or comma as its decimal separator. */
export function parseTypedNumber(text: string, options: ParseOptions): TypedNumber {
  const normalized = normalizeNumberText(text);
  if (normalized === '') {
    return { status: 'required' };
  }
  const match = NUMBER_PATTERN.exec(normalized);
  if (!match) {
    return { status: 'notANumber' };
  }

  const [, sign, whole, separator, fraction = '', suffix] = match;
  const hasForeignSuffix = suffix !== '' && !options.unitSuffixes.includes(suffix);
  if (whole + fraction === '' || hasForeignSuffix) {
    return { status: 'notANumber' };
  }

  const magnitude = Number(`0${whole}.${fraction}0`);
  if (separator === options.groupingSeparator && Number(whole) !== 0 && fraction.length === 3) {
    return { status: 'ambiguous', asDecimal: magnitude, asGrouped: Number(whole + fraction) };
  }
  if (/[1-9]/.test(fraction.slice(options.maxDecimals))) {
    return { status: 'tooManyDecimals' };
  }

  const value = sign === '' || sign === '+' ? magnitude : -magnitude;
  return value >= options.min && value <= options.max
    ? { status: 'valid', value }
    : { status: 'outOfRange' };
}
