import { getSessionInk, listSessions } from '@/services/review/history';
import { noteCause } from '@/services/review/marking';
import { endReview, startReview } from '@/services/review/stored-queue';

import { api, run } from './api';

const reviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    startReview: build.mutation({ queryFn: run(startReview) }),
    endReview: build.mutation({ queryFn: run(endReview) }),
    sessions: build.query({ queryFn: run(listSessions), providesTags: ['Questions'] }),
    sessionInk: build.query({ queryFn: run(getSessionInk), keepUnusedDataFor: 0 }),
    noteCause: build.mutation({ queryFn: run(noteCause), invalidatesTags: ['Questions'] }),
  }),
});

export const {
  useStartReviewMutation,
  useEndReviewMutation,
  useSessionsQuery,
  useSessionInkQuery,
  useNoteCauseMutation,
} = reviewApi;
