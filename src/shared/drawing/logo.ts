import type { ColorName } from '../theme/palette';
import logo from './logoGeometry.json';
import { buildCirclesPath, type Point, type Shape } from './shapes';

/** Returns the Daynotch mark as a square of side `size` with its top-left corner at `origin`. */
export function buildLogoShapes(origin: Point, size: number, color: ColorName): Shape[] {
  const transform = `translate(${origin.x} ${origin.y}) scale(${size / logo.size})`;
  return [
    {
      kind: 'path',
      data: logo.strokePath,
      stroke: color,
      strokeWidth: logo.strokeWidth,
      transform,
    },
    { kind: 'path', data: buildCirclesPath([logo.dot], logo.dot.radius), fill: color, transform },
  ];
}
