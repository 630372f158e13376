import { memoizeByKey } from '../../../shared/collections/memoizeByKey';
import type { TextShape } from '../../../shared/drawing/shapes';
import type { FontWeight } from '../../../shared/theme/typography';
import type { ReportPage } from './layoutReport';
import { getGlyphWidth, getTextLeft } from './textMetrics';

/**
 * Invisible text that makes captured pages searchable. Each block of 256 code points is a Type 3
 * font with blank glyphs, Inter's widths, and a ToUnicode map back to the original characters.
 */
export type TextLayer = {
  /** Returns the content-stream operators for the text of `page`. */
  encodePageText: (page: ReportPage) => string;
  /** Adds every font used so far through `addObject`, and returns the font resource dictionary. */
  addFonts: (addObject: (body: string) => number) => string;
};

type BlockFont = { name: string; weight: FontWeight; firstCodePoint: number; codes: Set<number> };

const BLOCK_SIZE = 256;
const UNUSED_CODE_WIDTH = 500;
const PRINTABLE_ASCII_CODES = Array.from({ length: 95 }, (_, index) => 32 + index);
// Printable ASCII except parentheses and backslash, which a literal string would have to escape.
const LITERAL_TEXT = /^[ -'*-[\]-~]*$/;
const RIGHT_TO_LEFT_RUN = /[\u0590-\u08ff]+(?: +[\u0590-\u08ff]+)*/g;

function toHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

export function encodeUtf16Hex(text: string): string {
  return text.replace(/[^]/g, codeUnit => toHex(codeUnit.charCodeAt(0), 4));
}

export function buildStreamObject(content: string): string {
  return `<</Length ${content.length}>>\nstream\n${content}\nendstream`;
}

function buildToUnicodeMap({ firstCodePoint }: BlockFont): string {
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <00> <ff> endcodespacerange',
    `1 beginbfrange <00> <ff> <${encodeUtf16Hex(String.fromCodePoint(firstCodePoint))}> endbfrange`,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function buildFontObject(
  font: BlockFont,
  glyphObjectId: number,
  toUnicodeObjectId: number,
): string {
  // Poppler infers a Type 3 font's size from its first width, so the range starts at an unused code.
  const firstCode = Math.max(0, Math.min(...font.codes) - 1);
  const lastCode = Math.max(...font.codes);
  const widths = Array.from({ length: lastCode - firstCode + 1 }, (_, index) =>
    font.codes.has(firstCode + index)
      ? getGlyphWidth(font.firstCodePoint + firstCode + index, font.weight)
      : UNUSED_CODE_WIDTH,
  );
  return (
    '<</Type/Font/Subtype/Type3/FontBBox[0 -250 1000 950]/FontMatrix[.001 0 0 .001 0 0]' +
    `/CharProcs<</blank ${glyphObjectId} 0 R>>/Encoding<</Differences[${firstCode}${'/blank'.repeat(widths.length)}]>>` +
    `/FirstChar ${firstCode}/LastChar ${lastCode}/Widths[${widths.join(' ')}]/ToUnicode ${toUnicodeObjectId} 0 R>>`
  );
}

export function createTextLayer(): TextLayer {
  const fonts: BlockFont[] = [];
  const getFontsOfWeight = memoizeByKey((weight: FontWeight) =>
    memoizeByKey((blockIndex: number) => {
      const codes = new Set(blockIndex === 0 ? PRINTABLE_ASCII_CODES : []);
      const font = {
        name: `F${fonts.length}`,
        weight,
        firstCodePoint: blockIndex * BLOCK_SIZE,
        codes,
      };
      fonts.push(font);
      return font;
    }),
  );

  function encodeLine({ text, style }: TextShape): string {
    const getFont = getFontsOfWeight(style.weight);
    if (LITERAL_TEXT.test(text)) {
      return `/${getFont(0).name} ${style.size} Tf(${text})Tj`;
    }
    // PDF readers expect right-to-left text in visual order.
    const visualText = text.replace(RIGHT_TO_LEFT_RUN, run => Array.from(run).reverse().join(''));
    let operators = '';
    let currentFont: BlockFont | undefined;
    for (const character of visualText) {
      const codePoint = character.codePointAt(0) ?? 0;
      const font = getFont(Math.floor(codePoint / BLOCK_SIZE));
      if (font !== currentFont) {
        operators += `${currentFont ? '>Tj' : ''}/${font.name} ${style.size} Tf<`;
        currentFont = font;
      }
      font.codes.add(codePoint % BLOCK_SIZE);
      operators += toHex(codePoint % BLOCK_SIZE, 2);
    }
    return `${operators}>Tj`;
  }

  function encodePageText(page: ReportPage): string {
    // Render mode 3 neither fills nor strokes.
    let operators = 'BT 3 Tr\n';
    for (const shape of page.shapes) {
      if (shape.kind === 'text') {
        operators += `1 0 0 1 ${Math.round(getTextLeft(shape))} ${Math.round(page.height - shape.y)} Tm${encodeLine(shape)}\n`;
      }
    }
    return `${operators}ET`;
  }

  function addFonts(addObject: (body: string) => number): string {
    const glyphObjectId = addObject(buildStreamObject('1000 0 d0'));
    const entries = fonts.map(font => {
      const toUnicodeObjectId = addObject(buildStreamObject(buildToUnicodeMap(font)));
      return `/${font.name} ${addObject(buildFontObject(font, glyphObjectId, toUnicodeObjectId))} 0 R`;
    });
    return `<<${entries.join('')}>>`;
  }

  return { encodePageText, addFonts };
}
