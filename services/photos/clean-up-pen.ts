import { BlendMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

const STRENGTH = 9;
/** Black print has slight colour fringes, which must not count as pen. */
const TOLERANCE = 0.045 * STRENGTH;

/** Puts how much redder than green a pixel is into red, and how much bluer into blue. */
const PEN_COLOURS = [
  [STRENGTH, -STRENGTH, 0, 0, -TOLERANCE],
  [0, 0, 0, 0, 0],
  [-0.3 * STRENGTH, -0.7 * STRENGTH, STRENGTH, 0, -TOLERANCE],
  [0, 0, 0, 0, 1],
].flat();

const SUM_AS_GREY = [
  [1, 0, 1, 0, 0],
  [1, 0, 1, 0, 0],
  [1, 0, 1, 0, 0],
  [0, 0, 0, 0, 1],
].flat();

/** Adds white to the canvas wherever `image`, which it already shows, is red or blue. */
export function fadePen(canvas: SkCanvas, image: SkImage): void {
  const toGrey = Skia.ColorFilter.MakeMatrix(SUM_AS_GREY);
  const findPen = Skia.ColorFilter.MakeMatrix(PEN_COLOURS);
  const filter = Skia.ColorFilter.MakeCompose(toGrey, findPen);
  const paint = Skia.Paint();
  paint.setColorFilter(filter);
  paint.setBlendMode(BlendMode.Plus);
  canvas.drawImage(image, 0, 0, paint);
  for (const used of [paint, filter, findPen, toGrey]) used.dispose();
}
