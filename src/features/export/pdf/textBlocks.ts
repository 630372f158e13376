import { createTextShape, type Frame, type TextStyle } from '../../../shared/drawing/shapes';
import type { Block } from './pageFlow';
import { wrapText } from './wrapText';

export const TEXT_STYLES = {
  brand: { size: 11, weight: 'semibold', color: 'dose' },
  title: { size: 24, weight: 'bold', color: 'text' },
  subtitle: { size: 13, weight: 'regular', color: 'text' },
  heading: { size: 13, weight: 'bold', color: 'text' },
  tableHeader: { size: 9, weight: 'semibold', color: 'text' },
  body: { size: 9, weight: 'regular', color: 'text' },
  note: { size: 9, weight: 'regular', color: 'textSecondary' },
} satisfies Record<string, TextStyle>;

export const LINE_HEIGHT_EM = 1.4;
const SECTION_MARGIN = 22;

export function createTextBlock(
  text: string,
  style: TextStyle,
  marginTop: number,
  area: Frame,
): Block {
  const lines = wrapText(text, area.width, style);
  const lineHeight = style.size * LINE_HEIGHT_EM;
  return {
    height: lines.length * lineHeight,
    marginTop,
    appendShapes: (shapes, top) =>
      lines.forEach((line, index) =>
        shapes.push(createTextShape(line, area.x, top + style.size + index * lineHeight, style)),
      ),
  };
}

export function createHeadingBlock(text: string, area: Frame): Block {
  return createTextBlock(text, TEXT_STYLES.heading, SECTION_MARGIN, area);
}
