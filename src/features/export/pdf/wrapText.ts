import type { TextStyle } from '../../../shared/drawing/shapes';
import { measureText } from './textMetrics';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTER = /[\p{Cc}\u2028\u2029]/u;
// Approximates a grapheme cluster, which Hermes has no API for: a flag, or a base
// character with its combining marks, skin tones and zero-width-joined successors.
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;
const WORD_WITH_SPACES = /[^ ]+ */g;
const LINE_BREAK_SYMBOL = ' ¶ ';

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(LINE_BREAK)
    .map(paragraph => paragraph.split(CONTROL_CHARACTER).join(' '));
}

/** Fills lines greedily with `segments`. A line's trailing spaces do not count toward its width. */
function fillLines(segments: string[], maxWidth: number, style: TextStyle): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + measureText(segment.trimEnd(), style) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment, style);
  }
  return [...lines, line.trimEnd()];
}

/** Wraps at line breaks and spaces, and between graphemes inside a word wider than `maxWidth`. */
export function wrapText(text: string, maxWidth: number, style: TextStyle): string[] {
  if (!CONTROL_CHARACTER.test(text) && measureText(text, style) <= maxWidth) {
    return [text];
  }
  return splitParagraphs(text).flatMap(paragraph => {
    const segments = (paragraph.match(WORD_WITH_SPACES) ?? []).flatMap(word =>
      measureText(word.trimEnd(), style) > maxWidth ? splitGraphemes(word) : word,
    );
    return fillLines(segments, maxWidth, style);
  });
}

/** Wraps into the fewest lines: a line break becomes a pilcrow, and any word may be split. */
export function wrapTextCompactly(text: string, maxWidth: number, style: TextStyle): string[] {
  const singleParagraph = splitParagraphs(text).join(LINE_BREAK_SYMBOL).replace(/ +/g, ' ');
  return fillLines(splitGraphemes(singleParagraph), maxWidth, style);
}
