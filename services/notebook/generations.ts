import type { FileStore } from '@/services/files/file-store';

/*
 * A generation is a database and its image folder, under one number. The pointer to the current
 * one is the highest-numbered marker file. Creating a file is atomic on every platform, which
 * replacing one is not, so a crash leaves either the old notebook current or the new one.
 */

const MARKERS = 'notebooks/current';
const FIRST_GENERATION = 1;

export const databaseName = (generation: number) => `notebook-${generation}.db`;
export const imageFolder = (generation: number) => `notebooks/${generation}`;

export async function currentGeneration(files: FileStore): Promise<number> {
  const markers = await files.list(MARKERS);
  return Math.max(FIRST_GENERATION, ...markers.map(({ name }) => Number(name)).filter(Boolean));
}

export const makeCurrent = (files: FileStore, generation: number): Promise<void> =>
  files.write(`${MARKERS}/${generation}`, new Uint8Array());
