/**
 * Scores suggested frames against labelled pages:
 *
 *   npx tsx scripts/score-frames.ts <folder> [pattern]
 *
 * The folder holds the images and a frames.json that maps each file name to its questions, each
 * as four [x, y] corners in pixels, clockwise from the top left. Pages are grouped by what comes
 * before the first hyphen of their names. `pattern` is a regular expression that picks files.
 */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { z } from 'zod';

import { loadBitmap } from '@/dev/layout/load-bitmap';
import { overlap } from '@/dev/layout/overlap';
import { sum } from '@/lib/layout/statistics';
import { suggestFrames } from '@/lib/layout/suggest-frames';

const MIN_OVERLAP = 0.8;

const questionsSchema = z.array(z.array(z.tuple([z.number(), z.number()])).length(4));

async function scorePage(file: string, questions: z.infer<typeof questionsSchema>) {
  const bitmap = await loadBitmap(file);
  const scale = bitmap.width / (await sharp(file).metadata()).autoOrient.width;
  const { frames } = suggestFrames(bitmap);
  const found = questions.filter((corners) => {
    const label = corners.map(([x, y]) => ({ x: x * scale, y: y * scale }));
    return frames.some((frame) => overlap(frame, label) >= MIN_OVERLAP);
  });
  return { labelled: questions.length, found: found.length, suggested: frames.length };
}

async function scoreFolder(folder: string, pattern: RegExp) {
  const labels = z
    .record(z.string(), questionsSchema)
    .parse(JSON.parse(await readFile(join(folder, 'frames.json'), 'utf8')));
  const groups: Record<string, Awaited<ReturnType<typeof scorePage>>[]> = {};
  for (const [name, questions] of Object.entries(labels)) {
    if (!pattern.test(name)) continue;
    (groups[name.replace(/-.*/, '')] ??= []).push(await scorePage(join(folder, name), questions));
  }
  console.table(
    Object.entries(groups).map(([group, pages]) => {
      const total = (key: keyof (typeof pages)[number]) => sum(pages.map((page) => page[key]));
      return {
        group,
        pages: pages.length,
        questions: total('labelled'),
        found: total('found'),
        'found, %': Number(((100 * total('found')) / total('labelled')).toFixed(1)),
        'suggestions per question': Number((total('suggested') / total('labelled')).toFixed(2)),
      };
    }),
  );
}

const [folder, pattern = ''] = process.argv.slice(2);
if (folder) {
  void scoreFolder(folder, new RegExp(pattern));
} else {
  console.error('Usage: npx tsx scripts/score-frames.ts <folder> [pattern]');
  process.exitCode = 1;
}
