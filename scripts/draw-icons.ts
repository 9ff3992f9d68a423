/* Redraws every icon from the mark below: `npx tsx scripts/draw-icons.ts`. */
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '@/constants/theme';

const SIDE = 1024;

/** A leaf that grows upwards from the origin, with its midrib cut out. */
function leaf(length: number, breadth: number, turn: number, fill: string): string {
  const at = (across: number, along: number) => `${across * breadth} ${-along * length}`;
  const blade = `M0 0C${at(-0.66, 0.29)} ${at(-0.62, 0.72)} ${at(0, 1)}C${at(0.62, 0.72)} ${at(0.66, 0.29)} 0 0Z`;
  const midrib = `M${at(0, 0.13)}Q${at(-0.11, 0.32)} ${at(0, 0.72)}Q${at(0.11, 0.32)} ${at(0, 0.13)}Z`;
  return `<path d="${blade}${midrib}" fill="${fill}" fill-rule="evenodd" transform="rotate(${turn})"/>`;
}

interface Art {
  pixels: number;
  /** 1 fills an iOS icon. */
  scale: number;
  /** Android tints these itself, and reads only their outline. */
  monochrome?: boolean;
  /** The corner radius of a charcoal ground. Without it the ground is transparent. */
  ground?: number;
}

/** Two leaves that make a tick: a wrong answer grown into a right one. */
function mark({ scale, monochrome, ground }: Art): string {
  const backdrop = `<rect width="${SIDE}" height="${SIDE}" rx="${ground}" fill="${colors.background}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    ${ground === undefined ? '' : backdrop}
    <g transform="translate(${SIDE / 2} ${SIDE / 2}) scale(${scale}) translate(-78 250)">
      ${leaf(360, 165, -47, colors.accent)}
      ${leaf(670, 255, 38, monochrome ? colors.accent : colors.correct)}
    </g>
  </svg>`;
}

const ART: Record<string, Art> = {
  'assets/icon.png': { pixels: 1024, scale: 1, ground: 0 },
  // Launchers may mask all but the middle 61% of an adaptive icon.
  'assets/adaptive-icon.png': { pixels: 1024, scale: 0.64 },
  'assets/adaptive-icon-monochrome.png': { pixels: 1024, scale: 0.64, monochrome: true },
  'assets/notification-icon.png': { pixels: 96, scale: 1.36, monochrome: true },
  'assets/splash.png': { pixels: 1024, scale: 1 },
  'dev/public/favicon.png': { pixels: 96, scale: 1.2, ground: 224 },
};

async function draw(file: string, art: Art): Promise<void> {
  const image = sharp(Buffer.from(mark(art))).resize(art.pixels);
  // The App Store refuses an icon with an alpha channel.
  if (art.ground === 0) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(__dirname, '..', file));
}

for (const [file, art] of Object.entries(ART)) void draw(file, art);
