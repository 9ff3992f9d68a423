import type { PhotoEdits } from '@/lib/photos/photo-edits';
import type { AppContext } from '@/services/context';
import { setQuestionPhoto, type PhotoChange } from '@/services/questions/update-question';

import { editPhoto } from './develop';

interface Retouch extends Pick<PhotoChange, 'id' | 'role'> {
  /** The path of the flattened original. Edits always start from it, so they never pile up. */
  original: string;
  edits: PhotoEdits;
}

export const retouchSavedPhoto = async (app: AppContext, { id, role, original, edits }: Retouch) =>
  setQuestionPhoto(app, { id, role, photo: editPhoto(await app.files.read(original), edits) });
