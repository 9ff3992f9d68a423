import {
  printedExplanationPhoto,
  printedPhoto,
  type Printable,
  type PrintablePhoto,
} from '@/lib/paper/content';
import { typeSizeOf } from '@/lib/paper/type-size';
import type { AppContext } from '@/services/context';
import { decodeImage, readBitmap, withImage } from '@/services/photos/raster';

/** By path. A stored image never changes, and the preview asks again after every edit. */
const known = new Map<string, Promise<number | null>>();

async function measured({ files, notebook }: AppContext, photo: PrintablePhoto | null) {
  if (!photo) return null;
  const path = notebook.imagePath(photo.thumbnail);
  const typeSize =
    known.get(path) ??
    files
      .read(path)
      .then((bytes) => typeSizeOf(withImage(decodeImage(bytes), readBitmap)))
      // Without its thumbnail a photo still prints, at a usual size.
      .catch(() => null);
  known.set(path, typeSize);
  return { ...photo, typeSize: await typeSize };
}

/** The question with only the photos that are to print, each with the size of its letters. */
export const withTypeSizes = async (
  app: AppContext,
  question: Printable,
  { asPhoto, withAnswers }: { asPhoto: boolean; withAnswers: boolean },
): Promise<Printable> => ({
  ...question,
  photo: await measured(app, printedPhoto(question, asPhoto)),
  explanationPhoto: withAnswers
    ? await measured(app, printedExplanationPhoto(question, asPhoto))
    : null,
});
