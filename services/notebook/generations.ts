import { Mutex } from 'async-mutex';

import type { DatabaseHost } from '@/services/database/connection';
import type { FileStore } from '@/services/files/file-store';

/*
 * A generation is a database and its image folder, under one number. The pointer to the current
 * one is the highest-numbered marker file. Creating a file is atomic on every platform, which
 * replacing one is not, so a crash leaves either the old notebook current or the new one.
 *
 * A generation is removed only if a second marker says that it is spare, and it is not current.
 * So a database that will not open never costs a notebook, and a lost pointer can be worked out
 * again: it named the newest generation that is not spare.
 */

export interface Storage {
  databases: DatabaseHost;
  files: FileStore;
}

const NOTEBOOKS = 'notebooks';
const CURRENT = `${NOTEBOOKS}/current`;
const SPARE = `${NOTEBOOKS}/spare`;
const FIRST_GENERATION = 1;

export const databaseName = (generation: number) => `notebook-${generation}.db`;
export const imageFolder = (generation: number) => `${NOTEBOOKS}/${generation}`;

/** Shows that a generation exists, even while it has no image and so no folder. */
const trace = (generation: number) => `${imageFolder(generation)}.made`;

const numbersIn = async (files: FileStore, folder: string) =>
  (await files.list(folder)).map((name) => parseInt(name, 10)).filter(Boolean);

const mark = (files: FileStore, markers: string, generation: number) =>
  files.write(`${markers}/${generation}`, new Uint8Array());

const changes = new Mutex();

/** All that adds or removes generations runs in here, so none removes another's half-built one. */
export const changingGenerations = <T>(work: () => Promise<T>) => changes.runExclusive(work);

export async function currentGeneration(files: FileStore): Promise<number> {
  const marked = await numbersIn(files, CURRENT);
  if (marked.length > 0) return Math.max(...marked);
  const [made, spare] = await Promise.all([numbersIn(files, NOTEBOOKS), numbersIn(files, SPARE)]);
  return Math.max(FIRST_GENERATION, ...made.filter((generation) => !spare.includes(generation)));
}

/** An unused number. It is spare until `switchTo` makes it current. */
export async function newGeneration(files: FileStore): Promise<number> {
  const used = await Promise.all([NOTEBOOKS, CURRENT, SPARE].map((at) => numbersIn(files, at)));
  const generation = Math.max(FIRST_GENERATION, ...used.flat()) + 1;
  await mark(files, SPARE, generation);
  await files.write(trace(generation), new Uint8Array());
  return generation;
}

/** Moves the pointer, leaving the `retired` generations spare. If it rejects, nothing moved. */
export async function switchTo(files: FileStore, generation: number, retired: readonly number[]) {
  // Once it is marked spare, only its pointer says that the old generation is still current.
  const current = await currentGeneration(files);
  await mark(files, CURRENT, current);
  // An earlier switch that was cut short can have left this mark.
  await files.remove(`${SPARE}/${current}`);
  for (const old of retired) await mark(files, SPARE, old);
  try {
    await mark(files, CURRENT, generation);
  } catch (error) {
    if ((await currentGeneration(files)) !== generation) throw error;
  }
}

export async function removeSpareGenerations({ databases, files }: Storage): Promise<void> {
  const current = await currentGeneration(files);
  for (const generation of await numbersIn(files, SPARE)) {
    if (generation !== current) {
      await databases.remove(databaseName(generation));
      await files.remove(imageFolder(generation));
      await files.remove(trace(generation));
      await files.remove(`${CURRENT}/${generation}`);
    }
    await files.remove(`${SPARE}/${generation}`);
  }
}
