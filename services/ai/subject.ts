import { fromByteArray } from 'base64-js';

import type { Subject } from '@/lib/ai/prompts';
import { AiError } from '@/lib/ai/failure';
import type { Photo } from '@/lib/photos/photo';
import type { AppContext } from '@/services/context';
import { requireQuestion, type Question } from '@/services/questions/read-question';

/** The retouched picture, so that what the learner has covered stays on the device. */
async function readJpeg(app: AppContext, photo: Photo | null): Promise<string | null> {
  if (!photo) return null;
  try {
    return fromByteArray(await app.files.read(app.notebook.imagePath(photo.file)));
  } catch {
    throw new AiError('photoMissing');
  }
}

/** A question with its pictures, ready for a prompt. */
export async function loadSubject(app: AppContext, id: string): Promise<Question & Subject> {
  const question = await app.notebook.read((db) => requireQuestion(db, id));
  return {
    ...question,
    questionJpeg: await readJpeg(app, question.photo),
    explanationJpeg: await readJpeg(app, question.explanationPhoto),
  };
}
