import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
} from '@shopify/react-native-skia';

import { colors } from '@/constants/theme';
import { AppError } from '@/lib/errors/app-error';
import { inkSpan } from '@/lib/ink/bounds';
import {
  PAGE_LEFT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  photoPageHeight,
  photoRect,
  strokesOn,
} from '@/lib/ink/sheet';
import type { Stroke } from '@/lib/ink/stroke';
import type { AppContext } from '@/services/context';
import type { Question } from '@/services/questions/read-question';

import { paintOnce } from './paint-strokes';

const PIXELS_PER_UNIT = 1.2;
const MOST_PIXELS_DOWN = 6000;

function drawPhoto(canvas: SkCanvas, bytes: Uint8Array): void {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) return;
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, whole, photoRect(whole), FilterMode.Linear, MipmapMode.None);
  image.dispose();
}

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

  const questionHeight = Math.max(inkSpan(marks).bottom, photo ? photoPageHeight(photo) : 0);
  const { top, bottom } = inkSpan(working);
  const height = questionHeight + bottom - top + 2 * PAGE_MARGIN;
  const scale = Math.min(PIXELS_PER_UNIT, MOST_PIXELS_DOWN / height);
  const surface = Skia.Surface.Make(Math.ceil(PAGE_WIDTH * scale), Math.ceil(height * scale));
  if (!surface) throw new AppError('ink.errors.noMemory');

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(colors.paper));
  canvas.scale(scale, scale);
  canvas.translate(-PAGE_LEFT.question, 0);
  if (photoBytes) drawPhoto(canvas, photoBytes);
  paintOnce(canvas, marks);
  canvas.translate(PAGE_LEFT.question, questionHeight + PAGE_MARGIN - top);
  paintOnce(canvas, working);

  const image = surface.makeImageSnapshot();
  const jpeg = image.encodeToBase64(ImageFormat.JPEG, 85);
  image.dispose();
  surface.dispose();
  return jpeg;
}
