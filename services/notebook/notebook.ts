import type { DatabaseHost } from '@/services/database/connection';
import { prepareDatabase, type Database } from '@/services/database/database';
import type { FileStore } from '@/services/files/file-store';

import { currentGeneration, databaseName, imageFolder } from './generations';

/** The learner's records and the folder of images that they name. */
export interface Notebook extends Database {
  generation: number;
  /** Where an image is in the file store. */
  imagePath(name: string): string;
}

interface Storage {
  databases: DatabaseHost;
  files: FileStore;
}

export async function openGeneration(
  { databases }: Storage,
  generation: number,
): Promise<Notebook> {
  const database = await prepareDatabase(await databases.open(databaseName(generation)));
  return { ...database, generation, imagePath: (name) => `${imageFolder(generation)}/${name}` };
}

export const openNotebook = async (storage: Storage): Promise<Notebook> =>
  openGeneration(storage, await currentGeneration(storage.files));
