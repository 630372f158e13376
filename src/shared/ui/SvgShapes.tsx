import type { ReactElement } from 'react';
import { Path, Text, TSpan } from 'react-native-svg';
import type { PathShape, Shape, TextShape } from '../drawing/shapes';
import type { Palette } from '../theme/palette';
import { FONT_FAMILIES } from '../theme/typography';

// Any character outside Latin, Greek, Cyrillic and common punctuation.
const REQUIRES_SHAPING = /[^\u0020-\u024f\u0370-\u0482\u2010-\u2027\u2212]/;

// react-native-svg draws text one glyph at a time, which breaks joined and right-to-left scripts.
// A span with an inline size is laid out by the platform instead. The size is too wide to wrap.
const PLATFORM_LAYOUT_PROPS = { style: { inlineSize: 600 } };

/** Keeps the line left-aligned, while its content takes the direction of its first letter. */
function isolateDirection(text: string): string {
  return `\u200e\u2068${text}\u2069`;
}

function renderText(
  { text, x, y, style, anchor }: TextShape,
  palette: Palette,
  key: number,
): ReactElement {
  return (
    <Text
      key={key}
      x={x}
      y={y}
      textAnchor={anchor}
      fill={palette[style.color]}
      fontFamily={FONT_FAMILIES[style.weight]}
      fontSize={style.size}
    >
      {anchor === 'start' && REQUIRES_SHAPING.test(text) ? (
        <TSpan {...PLATFORM_LAYOUT_PROPS}>{isolateDirection(text)}</TSpan>
      ) : (
        text
      )}
    </Text>
  );
}

function renderPath(shape: PathShape, palette: Palette, key: number): ReactElement {
  return (
    <Path
      key={key}
      d={shape.data}
      fill={shape.fill ? palette[shape.fill] : 'none'}
      stroke={shape.stroke && palette[shape.stroke]}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={shape.transform}
    />
  );
}

type SvgShapesProps = { shapes: readonly Shape[]; palette: Palette };

/** Renders `shapes` as the children of an `<Svg>`. */
export const SvgShapes = ({ shapes, palette }: SvgShapesProps): ReactElement[] =>
  shapes.map((shape, index) =>
    shape.kind === 'text' ? renderText(shape, palette, index) : renderPath(shape, palette, index),
  );
