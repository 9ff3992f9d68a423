import type { NewPhoto } from '@/lib/photos/photo';
import type { Picture } from '@/lib/photos/picture';
import { discardCapture, interruptedCaptures } from '@/services/capture/drafts';
import { canRetake } from '@/services/capture/retake';
import { develop, flattenToFile, readDeveloped } from '@/services/photos/develop';
import { findFrames } from '@/services/photos/find-frames';
import { retouchSavedPhoto } from '@/services/photos/retouch-saved';

import { api, run } from './api';
import type { AppThunk } from './store';

const captureApi = api.injectEndpoints({
  endpoints: (build) => ({
    frames: build.query({ queryFn: run(findFrames), keepUnusedDataFor: 600 }),
    flattened: build.query({ queryFn: run(flattenToFile) }),
    developed: build.query({ queryFn: run(develop) }),
    interruptedCaptures: build.query({ queryFn: run(interruptedCaptures), keepUnusedDataFor: 0 }),
    discardCapture: build.mutation({ queryFn: run(discardCapture) }),
    canRetake: build.query({
      queryFn: run(canRetake),
      providesTags: ['Questions'],
      keepUnusedDataFor: 0,
    }),
    retouchSavedPhoto: build.mutation({
      queryFn: run(retouchSavedPhoto),
      invalidatesTags: ['Questions'],
    }),
  }),
});

export const {
  useLazyFramesQuery,
  useFlattenedQuery,
  useDevelopedQuery,
  useInterruptedCapturesQuery,
  useDiscardCaptureMutation,
  useCanRetakeQuery,
  useRetouchSavedPhotoMutation,
} = captureApi;

/** The preview has run the same queries while the learner typed, so this seldom has to wait. */
export const finishPicture =
  (folder: string, picture: Picture | null): AppThunk<Promise<NewPhoto | null>> =>
  async (dispatch, _, app) => {
    if (!picture) return null;
    const { parts, edits } = picture;
    const { flattened, developed } = captureApi.endpoints;
    const once = { subscribe: false };
    const original = await dispatch(flattened.initiate({ folder, parts }, once)).unwrap();
    const photo = await dispatch(developed.initiate({ folder, original, edits }, once)).unwrap();
    return readDeveloped(app, photo);
  };
