import { openDB } from 'idb';

/* Holds a share across a page load, as the system holds one while it launches the app. */

const NAME = 'preview:launch-share';

const open = () =>
  openDB(NAME, 1, { upgrade: (database) => void database.createObjectStore(NAME) });

export async function holdForLaunch(files: readonly File[]): Promise<void> {
  const database = await open();
  await database.put(NAME, files, NAME);
  database.close();
  sessionStorage.setItem(NAME, 'waiting');
}

export async function takeLaunchShare(): Promise<File[] | undefined> {
  // The marker spares every other launch the cost of opening the database.
  if (!sessionStorage.getItem(NAME)) return undefined;
  sessionStorage.removeItem(NAME);
  const database = await open();
  const files: File[] | undefined = await database.get(NAME, NAME);
  database.close();
  return files;
}
