/* Pieces of SVG path data. Every closed piece runs clockwise, so pieces of one colour can be
 * joined into a single path without cutting holes in each other. */

/** Gives the next number from -1 to 1. */
export type Wobble = () => number;

/** The same key always gives the same numbers, so a tree never changes its shape. */
export function wobbleFor(key: string): Wobble {
  let state = Array.from(key).reduce((hash, char) => Math.imul(hash, 131) + char.charCodeAt(0), 7);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return Math.imul(state ^ (state >>> 15), 2246822519) / 2 ** 31;
  };
}

/** A template tag that rounds its numbers, which keeps the data short. */
export const path = (commands: TemplateStringsArray, ...numbers: number[]): string =>
  commands.reduce((d, part, i) => d + Math.round((numbers[i - 1] ?? 0) * 10) / 10 + part);

export const repeat = (count: number, piece: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => piece(index)).join('');

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  path`M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

/** Grows from its stalk at (x, y), turned clockwise from upright by `degrees`. */
export function leaf(x: number, y: number, length: number, degrees: number, girth = 0.42): string {
  const dx = Math.sin((degrees * Math.PI) / 180) * length;
  const dy = -Math.cos((degrees * Math.PI) / 180) * length;
  const [mx, my, nx, ny] = [x + dx * 0.45, y + dy * 0.45, dy * girth, -dx * girth];
  return path`M${x} ${y}Q${mx + nx} ${my + ny} ${x + dx} ${y + dy}Q${mx - nx} ${my - ny} ${x} ${y}Z`;
}

/** Leaves (x, y) upwards at the given width, and bends and tapers to its tip. */
export function limb(x: number, y: number, tipX: number, tipY: number, width: number): string {
  const [bendX, bendY, half] = [x + (tipX - x) * 0.15, y + (tipY - y) * 0.6, width / 2];
  return (
    path`M${x - half} ${y}Q${bendX - half} ${bendY} ${tipX - half / 3} ${tipY}` +
    path`h${half / 1.5}Q${bendX + half} ${bendY} ${x + half} ${y}Z`
  );
}

/** An ellipse with a scalloped edge: a mass of leaves. */
export function clump(x: number, y: number, rx: number, ry: number, wobble: Wobble): string {
  const lobes = Math.max(6, Math.round((rx + ry) / 3.6));
  const turn = wobble();
  const corners = Array.from({ length: lobes }, (_, index) => {
    const angle = ((index + turn + wobble() * 0.2) / lobes) * 2 * Math.PI;
    return { x: x + Math.cos(angle) * rx, y: y + Math.sin(angle) * ry };
  });
  const arcs = corners.map((to, index) => {
    const from = corners.at(index - 1) ?? to;
    const radius = Math.hypot(to.x - from.x, to.y - from.y) * 0.6;
    const start = index === 0 ? path`M${from.x} ${from.y}` : '';
    return start + path`A${radius} ${radius} 0 0 1 ${to.x} ${to.y}`;
  });
  return `${arcs.join('')}Z`;
}

/** One skirt of a conifer, hanging from (0, top) and reaching `left` and `right` of the trunk. */
export function skirt(top: number, drop: number, left: number, right: number, scallops: number) {
  const [hem, waist, step] = [top + drop, top + drop * 0.62, (left + right) / scallops];
  return (
    path`M0 ${top}Q${right * 0.35} ${waist} ${right} ${hem}` +
    repeat(scallops, () => path`q${-step / 2} ${step * 0.5} ${-step} 0`) +
    path`Q${-left * 0.35} ${waist} 0 ${top}Z`
  );
}
