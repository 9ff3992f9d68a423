import type { FolderEntry } from '@/services/files/file-store';

/* Folders, for stores that keep only a flat list of file paths. */

export const isWithin = (path: string, file: string): boolean =>
  file === path || file.startsWith(`${path}/`);

export function entriesOf(folder: string, files: readonly string[]): FolderEntry[] {
  const entries = new Map<string, FolderEntry>();
  for (const file of files) {
    if (!file.startsWith(`${folder}/`)) continue;
    const [name = '', ...deeper] = file.slice(folder.length + 1).split('/');
    entries.set(name, { name, isFolder: deeper.length > 0 });
  }
  return [...entries.values()];
}
