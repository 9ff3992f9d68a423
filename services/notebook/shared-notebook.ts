import type { Storage } from './generations';
import { openNotebook, type Notebook } from './notebook';

/*
 * Android mounts the app afresh, in the same process, each time it recreates the activity. Opening
 * the database again would give a second handle to expo-sqlite's one native connection, and the
 * garbage collection of the first handle would close it.
 */
const opened = new WeakMap<Storage['databases'], Promise<Notebook>>();

/** Opens the current notebook, unless this process has it open already. */
export function openSharedNotebook(storage: Storage): Promise<Notebook> {
  const notebook = opened.get(storage.databases) ?? openNotebook(storage);
  opened.set(storage.databases, notebook);
  notebook.catch(() => opened.delete(storage.databases));
  return notebook;
}

export async function closeSharedNotebook({ databases }: Pick<Storage, 'databases'>) {
  const notebook = await opened.get(databases)?.catch(() => undefined);
  opened.delete(databases);
  await notebook?.close();
}
