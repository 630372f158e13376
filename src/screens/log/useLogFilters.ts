import { useDeferredValue, useMemo, useState } from 'react';
import { filterByQuery, filterByType, type TypeFilter } from '../../features/log/filterTimeline';
import type { TimelineDay } from '../../features/records/timeline';
import { useAppSelector, useDateRange } from '../../features/state/hooks';
import { selectPlans, selectTimeline } from '../../features/state/selectors';
import { sliceByDate, type DateRange, type RangeSelection } from '../../shared/dates/dateRange';

type LogFilters = {
  type: TypeFilter;
  setType: (type: TypeFilter) => void;
  selection: RangeSelection;
  setSelection: (selection: RangeSelection) => void;
  range: DateRange;
  /** Null while the search field is hidden. */
  query: string | null;
  setQuery: (query: string | null) => void;
  /** The days that match `type` and `query`, oldest first. */
  calendarDays: readonly TimelineDay[];
  /** The days of `calendarDays` within `range`, newest first. */
  listDays: readonly TimelineDay[];
};

export function useLogFilters(): LogFilters {
  // Deferred, so that the toast of a save is painted before the list is rebuilt.
  const timeline = useDeferredValue(useAppSelector(selectTimeline));
  const plans = useAppSelector(selectPlans);
  const [type, setType] = useState<TypeFilter>('all');
  const [selection, setSelection] = useState<RangeSelection>({ kind: 'all' });
  const [query, setQuery] = useState<string | null>(null);
  const range = useDateRange(selection);
  const deferredQuery = useDeferredValue(query ?? '');

  const calendarDays = useMemo(
    () => filterByQuery(filterByType(timeline, type), deferredQuery, plans),
    [timeline, type, deferredQuery, plans],
  );
  const listDays = useMemo(() => sliceByDate(calendarDays, range).reverse(), [calendarDays, range]);

  return { type, setType, selection, setSelection, range, query, setQuery, calendarDays, listDays };
}
