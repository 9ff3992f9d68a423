import type { Services } from '@/services/context';

import {
  changingGenerations,
  currentGeneration,
  databaseName,
  newGeneration,
  switchTo,
} from './generations';

/* For a notebook that will not open. Neither of these changes its files. */

export async function shareDatabase({ databases, documents, files }: Services): Promise<void> {
  const name = databaseName(await currentGeneration(files));
  await documents.shareCopy(await databases.uri(name), {
    name: `regrove-${name}`,
    mimeType: 'application/vnd.sqlite3',
  });
}

/** Starts an empty notebook beside it. */
export const setNotebookAside = ({ files }: Services): Promise<void> =>
  changingGenerations(async () => switchTo(files, await newGeneration(files), []));
