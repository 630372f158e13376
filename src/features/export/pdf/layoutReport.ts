import { t } from 'i18next';
import { createTextShape, type Frame, type Shape } from '../../../shared/drawing/shapes';
import { joinWithDots } from '../../../shared/text/joinText';
import { sumCounts } from '../exportContent';
import { createCoverBlocks } from './coverBlocks';
import { paginateBlocks } from './pageFlow';
import { buildDoseTable, buildMeasurementTable, buildSymptomTable } from './recordTables';
import type { ReportInput } from './reportInput';
import { createSummaryBlocks } from './summaryBlocks';
import { createTableBlocks } from './tableBlocks';
import { TEXT_STYLES } from './textBlocks';

export const MAX_PAGE_COUNT = 500;

/** Lengths are in points (1/72 inch), measured from the top-left corner. */
export type ReportPage = { width: number; height: number; shapes: Shape[] };

export type Report = {
  title: string;
  pageCount: number;
  buildPage: (pageIndex: number) => ReportPage;
};

const PAPER_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
const PAGE_MARGIN = 40;
const FOOTER_HEIGHT = 56;
const FOOTER_BASELINE = 30;
// An upper bound, used to reject an oversized report without laying it out.
const MAX_ROWS_PER_PAGE = 34;

/** Lays out the whole report. Returns null if it would exceed `MAX_PAGE_COUNT` pages. */
export function layoutReport(input: ReportInput): Report | null {
  if (sumCounts(input.counts) > MAX_PAGE_COUNT * MAX_ROWS_PER_PAGE) {
    return null;
  }
  const { width, height } = PAPER_SIZES[input.paperSize];
  const area: Frame = {
    x: PAGE_MARGIN,
    y: PAGE_MARGIN,
    width: width - 2 * PAGE_MARGIN,
    height: height - PAGE_MARGIN - FOOTER_HEIGHT,
  };
  const tables = [buildDoseTable(input), buildMeasurementTable(input), buildSymptomTable(input)];
  const blocks = createCoverBlocks(input, area).concat(
    ...tables.map(table => createTableBlocks(table, area)),
    createSummaryBlocks(input, area),
  );
  const pages = paginateBlocks(blocks, area);
  if (pages.length > MAX_PAGE_COUNT) {
    return null;
  }

  const title = joinWithDots(t('common.appName'), input.formatter.formatDateRange(input.range));

  function buildPage(pageIndex: number): ReportPage {
    const shapes: Shape[] = [];
    pages[pageIndex].forEach(({ block, top }) => block.appendShapes(shapes, top));
    const pageLabel = t('report.page', { pageNumber: pageIndex + 1, pageCount: pages.length });
    shapes.push(
      createTextShape(title, PAGE_MARGIN, height - FOOTER_BASELINE, TEXT_STYLES.note),
      createTextShape(
        pageLabel,
        width - PAGE_MARGIN,
        height - FOOTER_BASELINE,
        TEXT_STYLES.note,
        'end',
      ),
    );
    return { width, height, shapes };
  }

  return { title, pageCount: pages.length, buildPage };
}
