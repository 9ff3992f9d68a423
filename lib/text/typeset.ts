import { texToSvg } from './mathjax';
import { outlineOf, viewBoxOf, type Outline } from './outline';

/** A formula that is ready to draw. Its measures are in ems of the text around it. */
export interface Formula extends Outline {
  viewBox: string;
  width: number;
  height: number;
  /** How far it hangs below the baseline. */
  depth: number;
}

/** TeX's letters are small for their size, so they are enlarged to match the text. */
const EMS_PER_UNIT = 1.08 / 1000;
/** Italic letters lean out of their box, and a view clips what leaves it. */
const BLEED = 30;
const REMEMBERED = 1000;
/** MathJax would keep these definitions for every later formula, in any question. */
const DEFINITION = /\\(?:DeclareMathOperator|definecolor)/;

/** Numbered and page-wide displays take their width from a page, which a lone formula lacks. */
const selfContained = (tex: string): string =>
  tex
    .replace(/\\tag\*?\s*\{([^{}]*)\}/g, '\\qquad\\text{($1)}')
    .replace(/\{multline\*?\}/g, '{gather*}')
    // Nobody writes a TeX comment in a question, and it would hide the rest of the line.
    .replace(/(?<!\\)%/g, '\\%');

function draw(tex: string, display: boolean): Formula | null {
  if (DEFINITION.test(tex)) return null;
  let svg;
  try {
    svg = texToSvg(selfContained(tex), display);
  } catch {
    return null;
  }
  const [left = 0, top = 0, width = 0, height = 0] = viewBoxOf(svg);
  if (!(width > 0)) return null;
  const [fullWidth, fullHeight] = [width + 2 * BLEED, height + 2 * BLEED];
  return {
    ...outlineOf(svg),
    viewBox: [left - BLEED, top - BLEED, fullWidth, fullHeight].map(Math.round).join(' '),
    width: fullWidth * EMS_PER_UNIT,
    height: fullHeight * EMS_PER_UNIT,
    depth: (top + height + BLEED) * EMS_PER_UNIT,
  };
}

const drawn = new Map<string, Formula | null>();

/** Null for bad TeX. The first call is what loads MathJax. */
export function typeset(tex: string, display = false): Formula | null {
  const key = `${Number(display)}${tex}`;
  if (!drawn.has(key)) {
    if (drawn.size >= REMEMBERED) drawn.clear();
    drawn.set(key, draw(tex, display));
  }
  return drawn.get(key) ?? null;
}
