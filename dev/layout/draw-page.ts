import sharp from 'sharp';

import type { Size } from '@/lib/geometry/shapes';

/** Letters are 10 tall and 8 apart, and are drawn as paths so that no font is needed. */
const LETTERS = ['v-10h5v10', 'h5v-10h-5z', 'v-10l5 10v-10', 'h5v-5h-5v-5h5'];
const PITCH = 8;
const LINE_HEIGHT = 17;

const stroke = (path: string, colour = 'currentColor', width = 1.4) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export function textLine(x: number, y: number, width: number): string {
  const letters = Array.from({ length: Math.floor(width / PITCH) }, (_, i) =>
    i > 1 && (i * i + y) % 7 === 2 ? '' : `M${x + i * PITCH} ${y}${LETTERS[(i * i + y) % 4]}`,
  );
  return stroke(letters.join(''));
}

const rule = (x: number, from: number, to: number): string => stroke(`M${x} ${from}V${to}`);

export const penStroke = (path: string, colour: string): string => stroke(path, colour, 2.5);

/** A number at `x`, and lines that hang from it by `indent`, with the corners of its frame. */
export function question(x: number, top: number, lines: number, { width = 300, indent = 18 } = {}) {
  const baseline = top + 10;
  const number =
    stroke(`M${x} ${top}h5l-4 10`) + stroke(`M${x + 8} ${baseline - 1}h2`, undefined, 2);
  const text = Array.from({ length: lines }, (_, i) => {
    const start = i === 0 ? 18 : indent;
    const end = i > 0 && i === lines - 1 ? 0.6 * width : width - (i % 3) * 12;
    return textLine(x + start, baseline + i * LINE_HEIGHT, end - start);
  });
  const bottom = baseline + (lines - 1) * LINE_HEIGHT + 6;
  const corners = [
    { x: x - 6, y: top - 6 },
    { x: x + width, y: top - 6 },
    { x: x + width, y: bottom },
    { x: x - 6, y: bottom },
  ];
  return { svg: number + text.join(''), corners };
}

const PAGE: Size = { width: 800, height: 1100 };

/** Six questions in reading order, with a head and a foot around them. */
export function twoColumnPage({ divided = true } = {}) {
  const questions = [
    question(80, 150, 12),
    question(80, 390, 18),
    question(80, 730, 13),
    question(420, 150, 20),
    question(420, 530, 6),
    question(420, 670, 16),
  ];
  const around = divided
    ? textLine(300, 115, 200) + rule(400, 135, 965) + textLine(500, 995, 200)
    : '';
  return { questions, svg: around + questions.map(({ svg }) => svg).join('') };
}

/** A PNG of the drawing. */
export function drawPage(svg: string, { size = PAGE, paper = 'white', ink = '#222' } = {}) {
  const root = `<svg width="${size.width}" height="${size.height}" color="${ink}">`;
  const sheet = `<rect width="100%" height="100%" fill="${paper}"/>`;
  return sharp(Buffer.from(`${root}${sheet}${svg}</svg>`))
    .png()
    .toBuffer();
}

/** The picture as a camera sees it under a yellow lamp, darker towards the right. */
export async function underLamp(picture: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const lit = data.map((level, i) => {
    const across = (Math.floor(i / 3) % info.width) / info.width;
    const noise = Math.imul(i, 2654435761) >>> 30;
    return level * (0.9 - 0.4 * across) * [1, 0.92, 0.74][i % 3]! + noise;
  });
  const raw = { width: info.width, height: info.height, channels: 3 } as const;
  return sharp(lit, { raw }).png({ compressionLevel: 1 }).toBuffer();
}
