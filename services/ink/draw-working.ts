import { FilterMode, ImageFormat, MipmapMode, type SkCanvas } from '@shopify/react-native-skia';

import { inkSpan } from '@/lib/ink/bounds';
import {
  PAGE_LEFT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  photoPageHeight,
  photoRect,
  strokesOn,
  usedQuestionHeight,
} from '@/lib/ink/sheet';
import type { Stroke } from '@/lib/ink/stroke';
import type { AppContext } from '@/services/context';
import { decodeImage, drawToImage, sizeOf, withImage } from '@/services/photos/raster';
import type { Question } from '@/services/questions/read-question';

import { paintOnce } from './paint-strokes';

const PIXELS_PER_UNIT = 1.2;
const MOST_PIXELS_DOWN = 6000;

const drawPhoto = (canvas: SkCanvas, bytes: Uint8Array) =>
  withImage(decodeImage(bytes), (image) => {
    const whole = { x: 0, y: 0, ...sizeOf(image) };
    canvas.drawImageRectOptions(image, whole, photoRect(whole), FilterMode.Linear, MipmapMode.None);
  });

/**
 * The learner's ink as a JPEG in base64. If they wrote on the question, it comes first, with
 * its photo under the marks; then comes the used part of the paper.
 */
export async function drawWorking(
  app: AppContext,
  question: Pick<Question, 'photo'>,
  strokes: readonly Stroke[],
): Promise<string> {
  const [marks, working] = [strokesOn('question', strokes), strokesOn('paper', strokes)];
  const photo = marks.length > 0 ? question.photo : null;
  const photoBytes = photo && (await app.files.read(app.notebook.imagePath(photo.file)));

  const questionHeight = usedQuestionHeight(photo ? photoPageHeight(photo) : 0, marks);
  const { top, bottom } = inkSpan(working);
  const height = questionHeight + bottom - top + 2 * PAGE_MARGIN;
  const scale = Math.min(PIXELS_PER_UNIT, MOST_PIXELS_DOWN / height);
  const size = { width: Math.ceil(PAGE_WIDTH * scale), height: Math.ceil(height * scale) };

  const picture = drawToImage(size, (canvas) => {
    canvas.scale(scale, scale);
    canvas.translate(-PAGE_LEFT.question, 0);
    if (photoBytes) drawPhoto(canvas, photoBytes);
    paintOnce(canvas, marks);
    canvas.translate(PAGE_LEFT.question, questionHeight + PAGE_MARGIN - top);
    paintOnce(canvas, working);
  });
  return withImage(picture, (image) => image.encodeToBase64(ImageFormat.JPEG, 85));
}
