import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

import type { MemoryFiles } from '@/dev/testing/memory-files';
import type { Size } from '@/lib/geometry/shapes';

/** Stand-ins for the native picture modules under Jest, on sharp. */

export interface PictureDisk {
  read(uri: string): Uint8Array | undefined;
  write(uri: string, bytes: Uint8Array): void;
}

let disk: PictureDisk | undefined;
let written = 0;
let picks: { uri: string; fileSize: number }[] = [];

/** Tells the stand-ins where the URIs that they are given lead. */
export function setPictureDisk(next: PictureDisk): void {
  disk = next;
}

function toCache(bytes: Uint8Array): string {
  const uri = `file:///cache/picture-${++written}`;
  disk?.write(uri, new Uint8Array(bytes));
  return uri;
}

/** Has the gallery hand over these pictures when it is next opened. */
export function stageGallery(files: MemoryFiles, pictures: Uint8Array[]) {
  setPictureDisk({
    read: (uri) => files.outside.get(uri) ?? files.contents.get(uri.replace('memory://', '')),
    write: (uri, bytes) => void files.outside.set(uri, bytes),
  });
  picks = pictures.map((bytes) => ({ uri: toCache(bytes), fileSize: bytes.length }));
  return picks;
}

export const imagePicker = {
  async launchImageLibraryAsync() {
    const assets = picks;
    picks = [];
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
  getPendingResultAsync: async () => null,
};

export async function loadImage({ uri }: { uri: string }) {
  const { autoOrient } = await sharp(disk?.read(uri)).metadata();
  return { ...autoOrient, release() {} };
}

function manipulate(uri: string) {
  const pipeline = sharp(disk?.read(uri)).autoOrient();
  async function saveAsync({ format }: { format: 'jpeg' | 'png' }) {
    const encoder = format === 'png' ? pipeline.png() : pipeline.jpeg({ quality: 95 });
    const file = new File(Paths.cache, `cut-${++written}`);
    file.write(new Uint8Array(await encoder.toBuffer()));
    return { uri: file.uri };
  }
  return {
    crop: ({ originX, originY, ...size }: Size & { originX: number; originY: number }) =>
      void pipeline.extract({ left: originX, top: originY, ...size }),
    resize: (size: Size) => void pipeline.resize({ ...size, fit: 'fill' }),
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
