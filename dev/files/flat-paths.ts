/* Folders, for stores that keep only a flat list of file paths. */

export const isWithin = (path: string, file: string): boolean =>
  file === path || file.startsWith(`${path}/`);

export function namesIn(folder: string, files: readonly string[]): string[] {
  const inside = files.filter((file) => file.startsWith(`${folder}/`));
  return [...new Set(inside.flatMap((file) => file.slice(folder.length + 1).split('/', 1)))];
}
