import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '@/lib/errors/app-error';
import { describeError } from '@/lib/errors/describe-error';
import type { SharedFile } from '@/services/sharing/share-inbox';
import { keepSharedPhoto } from '@/services/sharing/shared-photos';

import { rootReducer, type AppThunk } from './store';

interface Share {
  /** Null when it held no image, or the image could not be copied. */
  photo: string | null;
  error?: { problem: Problem };
}

/** The shares received, by id. They live only in memory, so no restart or link replays one. */
const sharesSlice = createSlice({
  name: 'shares',
  initialState: {} as Record<string, Share>,
  reducers: {
    received(shares, { payload }: PayloadAction<{ id: string; share: Share }>) {
      shares[payload.id] = payload.share;
    },
  },
}).injectInto(rootReducer);

export const selectShare = (state: object, id: string) => sharesSlice.selectSlice(state)[id];

/** Resolves to the share's id, once its image is safely copied. */
export const receiveShare =
  (files: readonly SharedFile[]): AppThunk<Promise<string>> =>
  async (dispatch, _, app) => {
    const share = await keepSharedPhoto(app, files).then(
      (photo) => ({ photo }),
      (error) => ({ photo: null, error: { problem: describeError(error) } }),
    );
    const id = app.newId();
    dispatch(sharesSlice.actions.received({ id, share }));
    return id;
  };
