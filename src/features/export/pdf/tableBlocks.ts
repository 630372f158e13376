import { t } from 'i18next';
import { memoizeByKey } from '../../../shared/collections/memoizeByKey';
import {
  buildRectanglePath,
  createTextShape,
  type Frame,
  type Shape,
  type TextStyle,
} from '../../../shared/drawing/shapes';
import { mergeBlocks, type Block } from './pageFlow';
import { createHeadingBlock, LINE_HEIGHT_EM, TEXT_STYLES } from './textBlocks';
import { wrapText, wrapTextCompactly } from './wrapText';

export type Column = {
  title: string;
  /** Share of the table's width, in percent. */
  widthPercent: number;
  isNumeric?: boolean;
};

export type Table = { title: string; columns: Column[]; rows: string[][] };

type ColumnLayout = {
  x: number;
  textWidth: number;
  anchor: 'start' | 'end';
  wrapCell: (text: string) => string[];
};

type RowLayout = { cellLines: string[][]; style: TextStyle; height: number };

const PADDING_X = 7;
const PADDING_Y = 4;
const HEADER_MARGIN = 6;
// Space for the repeated heading and header above a row that fills a page.
const CONTINUATION_HEIGHT = 60;
const FONT_SHRINK_FACTOR = 0.9;

function layoutColumns(columns: Column[], area: Frame): ColumnLayout[] {
  let right = area.x;
  return columns.map(({ widthPercent, isNumeric }) => {
    const left = right;
    right += (area.width * widthPercent) / 100;
    const textWidth = right - left - 2 * PADDING_X;
    return {
      x: isNumeric ? right - PADDING_X : left + PADDING_X,
      textWidth,
      anchor: isNumeric ? 'end' : 'start',
      wrapCell: memoizeByKey((text: string) => wrapText(text, textWidth, TEXT_STYLES.body)),
    };
  });
}

function measureRow(cellLines: string[][], style: TextStyle): RowLayout {
  const lineCount = cellLines.reduce((count, lines) => Math.max(count, lines.length), 1);
  return {
    cellLines,
    style,
    height: Math.ceil(lineCount * style.size * LINE_HEIGHT_EM) + 2 * PADDING_Y,
  };
}

/** A row taller than a page is wrapped compactly, then shrunk, because rows are never split or cut. */
function layoutRow(cells: string[], columns: ColumnLayout[], area: Frame): RowLayout {
  let row = measureRow(
    cells.map((cell, index) => columns[index].wrapCell(cell)),
    TEXT_STYLES.body,
  );
  for (
    let { size } = TEXT_STYLES.body;
    row.height > area.height - CONTINUATION_HEIGHT;
    size *= FONT_SHRINK_FACTOR
  ) {
    const style = { ...TEXT_STYLES.body, size };
    row = measureRow(
      cells.map((cell, index) => wrapTextCompactly(cell, columns[index].textWidth, style)),
      style,
    );
  }
  return row;
}

function appendCells(
  shapes: Shape[],
  { cellLines, style }: RowLayout,
  columns: ColumnLayout[],
  top: number,
): void {
  cellLines.forEach((lines, columnIndex) => {
    const { x, anchor } = columns[columnIndex];
    let baseline = top + PADDING_Y + style.size + 0.5;
    for (const line of lines) {
      if (line !== '') {
        shapes.push(createTextShape(line, x, baseline, style, anchor));
      }
      baseline += style.size * LINE_HEIGHT_EM;
    }
  });
}

function createHeaderBlock(table: Table, columns: ColumnLayout[], area: Frame): Block {
  const style = TEXT_STYLES.tableHeader;
  const row = measureRow(
    table.columns.map(({ title }, index) => wrapText(title, columns[index].textWidth, style)),
    style,
  );
  return {
    height: row.height,
    marginTop: HEADER_MARGIN,
    appendShapes: (shapes, top) => {
      shapes.push({
        kind: 'path',
        data: buildRectanglePath({ ...area, y: top, height: row.height }),
        fill: 'input',
      });
      appendCells(shapes, row, columns, top);
    },
  };
}

/** Returns one block per row, or none for an empty table. The first includes heading and header. */
export function createTableBlocks(table: Table, area: Frame): Block[] {
  if (table.rows.length === 0) {
    return [];
  }
  const columns = layoutColumns(table.columns, area);
  const header = createHeaderBlock(table, columns, area);
  const continuation = mergeBlocks([
    createHeadingBlock(t('report.continued', { title: table.title }), area),
    header,
  ]);

  const blocks = table.rows.map((cells): Block => {
    const row = layoutRow(cells, columns, area);
    return {
      height: row.height,
      marginTop: 0,
      continuation,
      appendShapes: (shapes, top) => {
        appendCells(shapes, row, columns, top);
        shapes.push({
          kind: 'path',
          data: `M${area.x} ${top + row.height}h${area.width}`,
          stroke: 'track',
          strokeWidth: 0.8,
        });
      },
    };
  });
  blocks[0] = mergeBlocks([createHeadingBlock(table.title, area), header, blocks[0]]);
  return blocks;
}
