import { memoizeByKey } from '../../../shared/collections/memoizeByKey';
import type { TextShape, TextStyle } from '../../../shared/drawing/shapes';
import type { FontWeight } from '../../../shared/theme/typography';
import widthRuns from './glyphWidths.generated.json';

// Widths are in thousandths of an em. Characters that Inter lacks are drawn in a system font
// whose metrics are unknown, so these estimates err on the wide side.
const HEBREW_ARABIC_WIDTH = 850;
const CJK_WIDTH = 1050;
const DEFAULT_FALLBACK_WIDTH = 1400;

const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

const getWidthTable = memoizeByKey((weight: FontWeight) => {
  const table = new Uint16Array(0x10000);
  for (const [firstCodePoint, ...widths] of widthRuns[weight]) {
    table.set(widths, firstCodePoint);
  }
  return table;
});

function estimateFallbackWidth(codePoint: number): number {
  if (/[\p{Mn}\p{Cf}]/u.test(String.fromCodePoint(codePoint))) {
    return 0;
  }
  if (codePoint >= 0x0590 && codePoint <= 0x06ff) {
    return HEBREW_ARABIC_WIDTH;
  }
  return codePoint >= 0x3000 && codePoint <= 0xd7ff ? CJK_WIDTH : DEFAULT_FALLBACK_WIDTH;
}

export function getGlyphWidth(codePoint: number, weight: FontWeight): number {
  return getWidthTable(weight)[codePoint] || estimateFallbackWidth(codePoint);
}

export function measureText(text: string, style: TextStyle): number {
  const table = getWidthTable(style.weight);
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const codePoint = text.codePointAt(index) ?? 0;
    width += table[codePoint] || estimateFallbackWidth(codePoint);
    if (codePoint > 0xffff) {
      index += 1;
    }
  }
  return (width * style.size) / 1000;
}

export function getTextLeft({ text, style, anchor, x }: TextShape): number {
  return anchor === 'start' ? x : x - ANCHOR_OFFSETS[anchor] * measureText(text, style);
}
