import { useMemo } from 'react';
import type { ExportContent } from '../../features/export/exportContent';
import { layoutReport, type Report } from '../../features/export/pdf/layoutReport';
import { useAppSelector } from '../../features/state/hooks';
import { selectDisplayContext, selectPlans, selectRegion } from '../../features/state/selectors';
import { getTimeZoneName } from '../../shared/dates/timeZone';

/** Lays out the PDF of `content`. Returns null without content, or past the page limit. */
export function useReport(content: ExportContent | null): Report | null {
  const context = useAppSelector(selectDisplayContext);
  const plans = useAppSelector(selectPlans);
  const { paperSize } = useAppSelector(selectRegion);
  return useMemo(
    () =>
      content &&
      layoutReport({ ...content, ...context, plans, paperSize, timeZone: getTimeZoneName() }),
    [content, context, plans, paperSize],
  );
}
