import { Image } from 'expo-image';

/** Decodes a picture at no more than `side`, without ever holding it at full size. */
export const loadSmall = (uri: string, side: number) =>
  Image.loadAsync({ uri }, { maxWidth: side, maxHeight: side })
    // The loader always caches on disk, where the photo would outlive its question.
    .finally(() => Image.clearDiskCache());
