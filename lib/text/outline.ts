import type { LiteElement, LiteNode } from 'mathjax-full/js/adaptors/lite/Element';
import svgpath from 'svgpath';

/** A character that the maths fonts lack, such as Hangul, to be drawn in a system font. */
interface Lettering {
  text: string;
  x: number;
  y: number;
  size: number;
}

/** A formula's ink, as SVG path data. */
export interface Outline {
  glyphs: string;
  /** Fraction bars and the like. In one path with the glyphs, overlaps could cancel out. */
  bars: string;
  /** Frames, table rules and strike-outs, which are stroked rather than filled. */
  strokes: string;
  lettering: Lettering[];
}

export const STROKE_WIDTH = 55;

const isElement = (node: LiteNode): node is LiteElement => 'children' in node;

const numbers = (element: LiteElement, ...names: string[]) =>
  names.map((name) => parseFloat(element.attributes[name] ?? '0'));

export const viewBoxOf = (svg: LiteElement): number[] =>
  String(svg.attributes.viewBox).split(' ').map(Number);

function shapeOf(element: LiteElement): string {
  if (element.kind === 'line') return `M${numbers(element, 'x1', 'y1', 'x2', 'y2').join(' ')}`;
  if (element.kind !== 'rect') return element.attributes.d ?? '';
  const [x, y, width, height] = numbers(element, 'x', 'y', 'width', 'height');
  return `M${x} ${y}h${width}v${height}H${x}Z`;
}

function extent(shape: string, transform: string) {
  const [xs, ys]: [number[], number[]] = [[], []];
  svgpath(shape)
    .transform(transform)
    .iterate((_segment, index, x, y) => {
      if (index === 0) return;
      xs.push(x);
      ys.push(y);
    });
  const range = (values: number[]) => ({ from: Math.min(...values), to: Math.max(...values) });
  return { x: range(xs), y: range(ys) };
}

/**
 * MathJax draws the middle of a tall bracket or a long arrow too long, and crops it with an inner
 * `svg`, which react-native-svg cannot place. This transform squeezes it into the same room.
 */
function squeeze(svg: LiteElement): string {
  const glyph = svg.children.find(isElement);
  if (!glyph) return '';
  const ink = extent(shapeOf(glyph), glyph.attributes.transform ?? '');
  const [left = 0, top = 0, width = 0, height = 0] = viewBoxOf(svg);
  const [x = 0, y = 0] = numbers(svg, 'x', 'y');
  const fit = ({ from, to }: typeof ink.x, start: number, length: number) => {
    const shownFrom = Math.max(from, start);
    const scale = (Math.min(to, start + length) - shownFrom) / (to - from) || 1;
    return { scale, shift: shownFrom - from * scale - start };
  };
  const [across, down] = [fit(ink.x, left, width), fit(ink.y, top, height)];
  return `matrix(${across.scale} 0 0 ${down.scale} ${x + across.shift} ${y + down.shift})`;
}

/**
 * Flattens MathJax's tree, so that a formula is two or three native views and not hundreds.
 * Only geometry and characters come through: no link, style or colour that the TeX asked for.
 */
export function outlineOf(svg: LiteElement): Outline {
  const outline: Outline = { glyphs: '', bars: '', strokes: '', lettering: [] };

  function trace(element: LiteElement, outer: string) {
    const { kind, attributes, children } = element;
    if (attributes['data-bgcolor'] || attributes['data-hitbox']) return;
    const own = kind === 'svg' ? squeeze(element) : attributes.transform;
    const transform = own ? `${outer} ${own}` : outer;

    if (kind === 'text') {
      const { x, y } = extent(`M0 0H${numbers(element, 'font-size')[0]}Z`, transform);
      const text = children.map((child) => (isElement(child) ? '' : child.value)).join('');
      outline.lettering.push({ text, x: x.from, y: y.from, size: x.to - x.from });
      return;
    }
    const shape = shapeOf(element);
    if (shape) {
      const isStroked = kind === 'line' || attributes.fill === 'none' || attributes['data-frame'];
      const layer = isStroked ? 'strokes' : kind === 'rect' ? 'bars' : 'glyphs';
      outline[layer] += svgpath(shape).transform(transform).round(0).toString();
    }
    for (const child of children.filter(isElement)) trace(child, transform);
  }

  for (const child of svg.children.filter(isElement)) trace(child, '');
  return outline;
}
