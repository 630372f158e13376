/** Rounds half up as the decimal notation reads, so 1.005 rounds to 1.01. */
export function roundDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // The addend cancels binary representation error and is far below any entered precision.
  return Math.round(value * factor + 1e-7) / factor;
}
