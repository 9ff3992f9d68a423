/** The app's own folder. Every path is relative to it, because iOS moves it on each update. */
export interface FileStore {
  /** Creates the folders on the way, and replaces a file that is there. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when there is no such file. */
  read(path: string): Promise<Uint8Array>;
  /** Copies in a file from the camera, the gallery or another app. */
  copyIn(sourceUri: string, path: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. One that is not there is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder. Empty when there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** The bytes in a file or under a folder, or null when there is neither. */
  size(path: string): Promise<number | null>;
  /** Where image views and native modules can load the file. It is never stored. */
  uri(path: string): string | Promise<string>;
  freeSpace(): Promise<number>;
}
