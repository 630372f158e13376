import fc from 'fast-check';
import { openSync } from 'fontkit';
import { createSampleRecords } from '../../dev/sampleRecords';
import { collectExportContent } from '../../src/features/export/exportContent';
import { layoutReport } from '../../src/features/export/pdf/layoutReport';
import {
  buildDoseTable,
  buildMeasurementTable,
  buildSymptomTable,
} from '../../src/features/export/pdf/recordTables';
import { getTextLeft, measureText } from '../../src/features/export/pdf/textMetrics';
import { wrapText } from '../../src/features/export/pdf/wrapText';
import { RECORD_TYPES } from '../../src/features/records/model';
import { buildTimeline, getFullRange } from '../../src/features/records/timeline';
import { buildContext, buildRecords, NOW, TODAY } from '../support/builders';

const BODY_STYLE = { size: 9, weight: 'regular' };
const PAGE_MARGIN = 40;
const FOOTER_SHAPE_COUNT = 2;

function buildReportInput(records, { types = RECORD_TYPES, paperSize = 'A4', locale } = {}) {
  const timeline = buildTimeline(records);
  const content = collectExportContent(timeline, getFullRange(timeline, TODAY), types);
  return {
    ...content,
    ...buildContext(locale),
    plans: records.plans,
    paperSize,
    timeZone: 'Europe/Berlin',
  };
}

function buildPages(input) {
  const report = layoutReport(input);
  return Array.from({ length: report.pageCount }, (_, pageIndex) => report.buildPage(pageIndex));
}

const listTexts = page => page.shapes.filter(shape => shape.kind === 'text');
const getTextRight = shape => getTextLeft(shape) + measureText(shape.text, shape.style);
const readText = pages =>
  pages
    .flatMap(listTexts)
    .map(shape => shape.text)
    .join('|');
const removeSpacing = text => text.replace(/[\s¶]/g, '');

/** Returns the text shapes of each row drawn under the heading `title`. A rule ends a row. */
function listDrawnRows(pages, title) {
  return pages.flatMap(page => {
    const rows = [];
    let heading;
    let cells = [];
    for (const shape of page.shapes) {
      if (shape.kind === 'path') {
        if (shape.stroke === 'track' && [title, `${title} (continued)`].includes(heading)) {
          rows.push(cells);
        }
        cells = [];
      } else if (shape.style.weight === 'bold') {
        heading = shape.text;
      } else if (shape.style.weight === 'regular') {
        cells.push(shape);
      }
    }
    return rows;
  });
}

describe('for up to 2,000 rows of any text', () => {
  const unit = fc.constantFrom('a', 'W', ' ', '\n', '(', '\\', 'Ж', '語', 'ع', '😀');
  const noteArbitrary = fc.oneof(
    fc.string({ unit, maxLength: 500, size: 'max' }),
    fc.string({ unit, minLength: 1, maxLength: 2 }).map(text => text.repeat(250)),
    fc.constant(''),
  );
  const optionsArbitrary = fc.record({
    dayCount: fc.integer({ min: 4, max: 667 }),
    notes: fc.array(noteArbitrary, { minLength: 1, maxLength: 6 }),
    paperSize: fc.constantFrom('A4', 'Letter'),
    locale: fc.constantFrom('en-GB', 'en-US'),
  });
  const largestExample = {
    dayCount: 667,
    notes: ['', 'a\n'.repeat(250), '😀'.repeat(500)],
    paperSize: 'Letter',
    locale: 'en-US',
  };

  /** Each day has a dose, a measurement and a symptom: three rows. */
  function assertProperty(assertLayout) {
    fc.assert(
      fc.property(optionsArbitrary, ({ dayCount, notes, ...options }) => {
        const records = createSampleRecords({
          yearCount: dayCount / 365.25,
          now: NOW,
          intervalDays: 1,
          symptomsPerDay: 1,
        });
        records.plans[0].name = 'W'.repeat(60);
        // A note can fill a page, so at most 400 of them keep the report within the page limit.
        records.doses
          .slice(0, 400)
          .forEach((dose, index) => Object.assign(dose, { notes: notes[index % notes.length] }));
        const input = buildReportInput(records, options);
        const tables = [
          buildDoseTable(input),
          buildMeasurementTable(input),
          buildSymptomTable(input),
        ];
        assertLayout({ pages: buildPages(input), tables, dayCount });
      }),
      // Shrinking a failure of this size takes many minutes.
      { numRuns: 15, endOnFailure: true, examples: [[largestExample]] },
    );
  }

  test('every row is drawn once, whole, and on one page', () => {
    assertProperty(({ pages, tables, dayCount }) => {
      for (const { title, rows } of tables) {
        const drawnRows = listDrawnRows(pages, title).map(cells =>
          removeSpacing(cells.map(cell => cell.text).join('')),
        );
        expect(drawnRows).toHaveLength(dayCount);
        expect(drawnRows).toEqual(rows.map(cells => removeSpacing(cells.join(''))));
      }
    });
  });

  test('no text crosses a column boundary', () => {
    assertProperty(({ pages, tables }) => {
      const tableWidth = pages[0].width - 2 * PAGE_MARGIN;
      for (const { title, columns } of tables) {
        const boundaries = [PAGE_MARGIN];
        columns.forEach(column =>
          boundaries.push(boundaries.at(-1) + (tableWidth * column.widthPercent) / 100),
        );
        const crossesBoundary = shape =>
          boundaries.some(x => getTextLeft(shape) < x && x < getTextRight(shape));
        expect(listDrawnRows(pages, title).flat().filter(crossesBoundary)).toEqual([]);
      }
    });
  });

  test('no text reaches a margin or the footer', () => {
    assertProperty(({ pages }) => {
      for (const page of pages) {
        const footerTop = listTexts(page).at(-1).y - 20;
        const isOutside = shape =>
          getTextLeft(shape) < PAGE_MARGIN ||
          getTextRight(shape) > page.width - PAGE_MARGIN + 0.01 ||
          shape.y > footerTop;
        expect(listTexts(page).slice(0, -FOOTER_SHAPE_COUNT).filter(isOutside)).toEqual([]);
      }
    });
  });

  test('no page ends with a heading or a table header', () => {
    assertProperty(({ pages }) => {
      const lastWeights = pages.map(
        page => listTexts(page).at(-FOOTER_SHAPE_COUNT - 1).style.weight,
      );
      expect(new Set(lastWeights)).toEqual(new Set(['regular']));
    });
  });
});

describe('content', () => {
  const records = buildRecords({
    plans: [{ name: 'Unused plan' }, { name: 'Former plan' }, { name: 'Current plan' }],
    doses: [2, 2, 5, 2].map((amountMg, index) => ({
      amountMg,
      planId: 'plan-1',
      takenAt: `2027-01-0${index + 1}T08:00:00.000Z`,
    })),
    bodyDays: [{ date: '2027-01-01', weightKg: 90, symptoms: { Nausea: 3 } }, { weightKg: 88 }],
  });
  const readReport = options => readText(buildPages(buildReportInput(records, options)));

  test('the cover lists the active plan and each plan with a dose in range', () => {
    const planTable = readReport().split('Amounts recorded')[0];
    expect(planTable.match(/\w+ plan/g)).toEqual(['Former plan', 'Current plan']);
  });

  test('the cover lists the runs of equal amounts', () => {
    const rows = listDrawnRows(buildPages(buildReportInput(records)), 'Amounts recorded');
    expect(rows.map(cells => cells.map(cell => cell.text).join('|'))).toEqual([
      '1 Jan 2027|2 Jan 2027|Former plan|Injection|2 mg|2',
      '3 Jan 2027|3 Jan 2027|Former plan|Injection|5 mg|1',
      '4 Jan 2027|4 Jan 2027|Former plan|Injection|2 mg|1',
    ]);
  });

  test('the summary gives first, last, min, max and change', () => {
    expect(readReport()).toContain('Weight (kg)|90|88|88|90|−2');
  });

  test.each([
    ['dose', /dose|plan|mg|injection/i],
    ['body', /weight|waist|measurement|kg/i],
    ['symptom', /symptom|nausea|severity/i],
  ])('excluded "%s" content appears nowhere', (excludedType, pattern) => {
    expect(readReport({ types: RECORD_TYPES.filter(type => type !== excludedType) })).not.toMatch(
      pattern,
    );
  });

  test('excluded doses leave no chart marker', () => {
    const shapes = buildPages(buildReportInput(records, { types: ['body'] })).flatMap(
      page => page.shapes,
    );
    expect(shapes.filter(shape => shape.dashPattern)).toEqual([]);
  });
});

describe('the page limit', () => {
  test('refuses 30 years of rows', () => {
    expect(
      layoutReport(buildReportInput(createSampleRecords({ yearCount: 30, now: NOW }))),
    ).toBeNull();
  });

  test('refuses few rows with page-long notes', () => {
    const records = createSampleRecords({ yearCount: 2, now: NOW, intervalDays: 1 });
    records.doses.forEach(dose => Object.assign(dose, { notes: 'line\n'.repeat(40) }));
    expect(layoutReport(buildReportInput(records))).toBeNull();
  });
});

describe('text wrapping', () => {
  test('widths match the advance widths in the font file', () => {
    const text = 'Wil ÄÖ Жук 0123';
    const font = openSync('assets/fonts/Inter-Regular.ttf');
    const advanceSum = font
      .glyphsForString(text)
      .reduce((sum, glyph) => sum + glyph.advanceWidth, 0);
    expect(measureText(text, BODY_STYLE)).toBeCloseTo(
      (advanceSum * BODY_STYLE.size) / font.unitsPerEm,
      0,
    );
  });

  test('lines break between words', () => {
    expect(wrapText('one two three four', 45, BODY_STYLE)).toEqual(['one two', 'three four']);
  });

  test.each(['👩‍👩‍👧', '🇩🇪', '👍🏽', 'e\u0301'])('%s is never split', grapheme => {
    const lines = wrapText(grapheme.repeat(30), 60, BODY_STYLE);
    expect(lines.map(line => line.replaceAll(grapheme, '')).join('')).toBe('');
  });
});
