import { AppError } from '@/lib/errors/app-error';
import { prepareDatabase, type Database } from '@/services/database/database';

import { currentGeneration, databaseName, imageFolder, type Storage } from './generations';

/** The learner's records and the folder of images that they name. */
export interface Notebook extends Database {
  generation: number;
  /** Where an image is in the file store. */
  imagePath(name: string): string;
}

export async function openGeneration(
  { databases, files }: Storage,
  generation: number,
): Promise<Notebook> {
  const images = imageFolder(generation);
  const connection = await databases.open(databaseName(generation));
  try {
    // SQLite takes a missing or emptied file for a new database. Photos show that it is not new.
    const tables = await connection.query('select 1 from sqlite_schema limit 1', []);
    if (tables.length === 0 && (await files.list(images)).length > 0) {
      throw new AppError('backup.errors.databaseLost');
    }
  } catch (error) {
    await connection.close();
    throw error;
  }
  const database = await prepareDatabase(connection);
  return { ...database, generation, imagePath: (name) => `${images}/${name}` };
}

export const openNotebook = async (storage: Storage): Promise<Notebook> =>
  openGeneration(storage, await currentGeneration(storage.files));
