import { memoizeByKey } from '../../shared/collections/memoizeByKey';
import { foldForSearch } from '../../shared/text/unicodeText';
import type { Plan, RecordType } from '../records/model';
import { countDayRecords, type TimelineDay } from '../records/timeline';

export type TypeFilter = RecordType | 'all';

type DayFilter = {
  filterDoses: (day: TimelineDay) => TimelineDay['doses'];
  includesBodyDay: (day: TimelineDay) => boolean;
};

/** Drops days left empty. An unchanged day keeps its identity, so its row does not re-render. */
function applyDayFilter(days: readonly TimelineDay[], filter: DayFilter): TimelineDay[] {
  const result: TimelineDay[] = [];
  for (const day of days) {
    const doses = day.doses.length > 0 ? filter.filterDoses(day) : day.doses;
    const bodyDay = filter.includesBodyDay(day) ? day.bodyDay : null;
    if (doses.length === day.doses.length && bodyDay === day.bodyDay) {
      result.push(day);
    } else if (doses.length > 0 || bodyDay) {
      result.push({ date: day.date, doses, bodyDay, symptoms: bodyDay ? day.symptoms : [] });
    }
  }
  return result;
}

/** Keeps the records of one type. A matching body day is kept whole. */
export function filterByType(
  days: readonly TimelineDay[],
  type: TypeFilter,
): readonly TimelineDay[] {
  if (type === 'all') {
    return days;
  }
  return applyDayFilter(days, {
    filterDoses: day => (type === 'dose' ? day.doses : []),
    includesBodyDay: day => type !== 'dose' && countDayRecords(day, type) > 0,
  });
}

/** Keeps the records whose notes, plan name or symptom names contain `query`. */
export function filterByQuery(
  days: readonly TimelineDay[],
  query: string,
  plans: readonly Plan[],
): readonly TimelineDay[] {
  const foldedQuery = foldForSearch(query);
  if (foldedQuery === '') {
    return days;
  }
  const matchesQuery = memoizeByKey((text: string) => foldForSearch(text).includes(foldedQuery));
  const matchingPlanIds = new Set<string | null>(
    plans.filter(plan => matchesQuery(plan.name)).map(plan => plan.id),
  );
  return applyDayFilter(days, {
    filterDoses: day =>
      day.doses.filter(dose => matchingPlanIds.has(dose.planId) || matchesQuery(dose.notes)),
    includesBodyDay: day => day.symptoms.some(symptom => matchesQuery(symptom.name)),
  });
}
