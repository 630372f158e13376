import type { ColorName } from '../theme/palette';
import type { FontWeight } from '../theme/typography';

export type Point = { x: number; y: number };
export type Frame = Point & { width: number; height: number };

export type TextStyle = { size: number; weight: FontWeight; color: ColorName };

/** One line of text. `y` is the baseline, and `anchor` is the part of the line that lies at `x`. */
export type TextShape = Point & {
  kind: 'text';
  text: string;
  style: TextStyle;
  anchor: 'start' | 'middle' | 'end';
};

export type PathShape = {
  kind: 'path';
  /** SVG path data. */
  data: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  dashPattern?: number[];
  /** An SVG transform list. */
  transform?: string;
};

/** A renderer-independent drawing primitive, used by the charts and the PDF pages. */
export type Shape = TextShape | PathShape;

export function createTextShape(
  text: string,
  x: number,
  y: number,
  style: TextStyle,
  anchor: TextShape['anchor'] = 'start',
): TextShape {
  return { kind: 'text', text, x, y, style, anchor };
}

export function buildPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function buildRectanglePath({ x, y, width, height }: Frame): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function buildCirclesPath(centers: readonly Point[], radius: number): string {
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
  return centers.map(({ x, y }) => `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arcs}`).join('');
}
