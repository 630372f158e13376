/** Validation limits, shared by the forms, the file check and the messages. */
export const LIMITS = {
  amountMg: { min: 0.001, max: 1000, maxDecimals: 3 },
  intervalDays: { min: 1, max: 31, maxDecimals: 0 },
  // For measurements, `maxDecimals` applies in the display unit. Stored values are unrounded.
  weightKg: { min: 20, max: 400, maxDecimals: 2 },
  waistCm: { min: 30, max: 300, maxDecimals: 2 },
  planNameCodePoints: 60,
  symptomNameCodePoints: 40,
  notesCodePoints: 500,
  doseFutureMinutes: 5,
  // The range of Android's date dialog.
  dates: { start: '1900-01-01', end: '2100-12-31' },
} as const;
