import type { PhotoEdits } from './photo-edits';

/** A saved picture. Its three files are named relative to the notebook's image folder. */
export interface Photo {
  /** With the edits applied: what review, print and AI use. */
  file: string;
  thumbnail: string;
  /** Flattened but unedited. Null when `file` is that picture. */
  original: string | null;
  width: number;
  height: number;
  edits: PhotoEdits;
}

/** A picture that is ready to be saved, as JPEG bytes. */
export interface NewPhoto extends Pick<Photo, 'width' | 'height' | 'edits'> {
  file: Uint8Array;
  thumbnail: Uint8Array;
  original: Uint8Array | null;
}

export const photoFiles = (photo: Pick<Photo, 'file' | 'thumbnail' | 'original'>): string[] =>
  [photo.file, photo.thumbnail, photo.original].filter((name) => name !== null);
