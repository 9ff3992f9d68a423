import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { PhotoEdits } from '@/lib/photos/photo-edits';

import { drawCovers } from './clean-up-covers';
import { evenOutLight, measureLight, opaqueImage, restoreLight } from './clean-up-light';
import { fadePen } from './clean-up-pen';
import { drawToImage, readBitmap, sizeOf, withImage } from './raster';

/** Draws over a canvas that already shows `picture`. */
type Step = (canvas: SkCanvas, picture: SkImage) => void;

function applyStep(image: SkImage, step: Step): SkImage {
  // Skia copies an image that it knows to be opaque, where it would blend any other pixel by pixel.
  return withImage(opaqueImage(readBitmap(image)), (picture) =>
    drawToImage(sizeOf(picture), (canvas) => {
      canvas.drawImage(picture, 0, 0);
      step(canvas, picture);
    }),
  );
}

/**
 * The opaque `image` with its edits applied. That is `image` itself when they change nothing, and
 * otherwise a new image, which the caller disposes of.
 */
export function applyEdits(image: SkImage, edits: PhotoEdits): SkImage {
  const { cleanUp, covers } = edits;
  // Pen can be told from paper only in even light, so fading alone takes the light out and back.
  const light = (cleanUp || edits.fadePen) && measureLight(image);
  const steps: Step[] = [];
  if (light) steps.push((canvas, picture) => evenOutLight(canvas, picture, light));
  if (edits.fadePen) steps.push(fadePen);
  if (light && !cleanUp) steps.push((canvas, picture) => restoreLight(canvas, picture, light));
  if (covers.length > 0) steps.push((canvas) => drawCovers(canvas, covers, image.width()));

  return steps.reduce(
    (before, step) =>
      before === image ? applyStep(image, step) : withImage(before, () => applyStep(before, step)),
    image,
  );
}
