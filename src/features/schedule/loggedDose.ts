import { findPartitionIndex } from '../../shared/collections/sortedArray';
import { HOUR_MS } from '../../shared/dates/localDate';
import type { Dose } from '../records/model';

const LOGGED_WINDOW_MS = 12 * HOUR_MS;

/** Returns the dose nearest to `plannedAt` within 12 hours inclusive, whatever its plan. */
export function findLoggedDose(doses: readonly Dose[], plannedAt: number): Dose | undefined {
  const getDistance = (dose: Dose): number => Math.abs(Date.parse(dose.takenAt) - plannedAt);
  const index = findPartitionIndex(doses, dose => Date.parse(dose.takenAt) >= plannedAt);
  const neighbors = doses.slice(Math.max(0, index - 1), index + 1);
  return neighbors
    .filter(dose => getDistance(dose) <= LOGGED_WINDOW_MS)
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}
