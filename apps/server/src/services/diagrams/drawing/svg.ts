/** Builds SVG markup. Values are numbers, colors and path data; text goes in only as glyph outlines. */
import type { Point } from './geometry';

type Attributes = Record<string, string | number>;

export function createElement(name: string, attributes: Attributes, children: string[] = []): string {
  const attributeList = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${attributeList.join('')}>${children.join('')}</${name}>`;
}

/** Groups `children` in a coordinate system with its origin at `origin` and its x axis at `angle`. */
export function createGroup(origin: Point, angle: number, children: string[]): string {
  const transform = `translate(${origin.x} ${origin.y}) rotate(${(angle * 180) / Math.PI})`;
  return createElement('g', { transform }, children);
}

export function toPathData(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function drawStroke(
  pathData: string,
  color: string,
  width: number,
  attributes: Attributes = {},
): string {
  return createElement('path', {
    d: pathData,
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    ...attributes,
  });
}
