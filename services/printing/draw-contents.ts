import { Semaphore } from 'async-mutex';

import { AppError } from '@/lib/errors/app-error';
import type { Content, PictureContent } from '@/lib/paper/content';
import { scaledBy } from '@/lib/photos/limits';
import { parseText } from '@/lib/text/parse-text';
import { blocksToHtml } from '@/lib/text/to-html';
import type { AppContext } from '@/services/context';

import { mapInSlices } from './in-slices';

const PRINT_DPI = 200;
/** A picture is left as it is unless shrinking would take it below this share of its width. */
const WORTH_SHRINKING = 0.8;
/** Characters of base64 for all of a document's pictures. */
const PICTURE_BUDGET = 13_000_000;
const PICTURES_AT_ONCE = 4;

export type OnProgress = (done: number) => void;

/** The picture as base64: as sharp as print can show, and within `budget` characters. Null if gone. */
async function embed(app: AppContext, { photo, width }: PictureContent, budget: number) {
  const path = app.notebook.imagePath(photo.file);
  const bytes = await app.files.size(path);
  if (bytes === null) return null;
  const uri = await app.files.uri(path);

  let scale = Math.min(1, ((width / 72) * PRINT_DPI) / photo.width);
  if (scale > WORTH_SHRINKING && (bytes * 4) / 3 <= budget) return app.printer.embedPicture(uri);
  for (;;) {
    const base64 = await app.printer.embedPicture(uri, scaledBy(photo, scale));
    if (base64.length <= budget) return base64;
    scale *= 0.95 * Math.sqrt(budget / base64.length);
  }
}

/** Turns each question's texts and pictures into HTML, and reports how far it is, from 0 to 1. */
export async function drawContents(
  app: AppContext,
  byQuestion: readonly Content[][],
  onProgress: OnProgress,
): Promise<(content: Content) => string> {
  const contents = byQuestion.flat();
  const drawn = new Map<Content, string>();
  const finish = (content: Content, html: string) =>
    onProgress(drawn.set(content, html).size / contents.length);

  const texts = contents.filter((content) => content.kind === 'text');
  await mapInSlices(texts, (content) => {
    const html = blocksToHtml(parseText(content.text), content.width / content.fontSize);
    finish(content, `<div style="font-size:${content.fontSize}pt">${html}</div>`);
  });

  const pictures = contents.filter((content) => content.kind === 'picture');
  const turns = new Semaphore(PICTURES_AT_ONCE);
  async function drawPicture(picture: PictureContent) {
    const base64 = await embed(app, picture, PICTURE_BUDGET / pictures.length);
    if (base64 === null) {
      const number = byQuestion.findIndex((own) => own.includes(picture)) + 1;
      throw new AppError('paper.errors.pictureMissing', { number });
    }
    const size = `width:${picture.width}pt;height:${picture.height}pt`;
    finish(picture, `<img alt="" style="${size}" src="data:image/jpeg;base64,${base64}">`);
  }
  const work = pictures.map((picture) => turns.runExclusive(() => drawPicture(picture)));
  await Promise.all(work).finally(() => turns.cancel());

  return (content) => drawn.get(content) ?? '';
}
