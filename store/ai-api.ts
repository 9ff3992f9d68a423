import { savedProblemIds, saveProblem } from '@/services/ai/similar-problems';
import { countWithoutText, suggestedTags } from '@/services/ai/transcribe';
import { storedAnswers } from '@/services/ai/tutor';

import { api, run } from './api';

const aiApi = api.injectEndpoints({
  endpoints: (build) => ({
    storedAnswers: build.query({
      queryFn: run(storedAnswers),
      providesTags: ['AiResults'],
      // Which checks belong to a session changes when it is marked.
      keepUnusedDataFor: 0,
    }),
    suggestedTags: build.query({ queryFn: run(suggestedTags), providesTags: ['AiResults'] }),
    savedProblemIds: build.query({ queryFn: run(savedProblemIds), providesTags: ['Questions'] }),
    countWithoutText: build.query({ queryFn: run(countWithoutText), providesTags: ['Questions'] }),
    saveProblem: build.mutation({ queryFn: run(saveProblem), invalidatesTags: ['Questions'] }),
  }),
});

export const {
  useStoredAnswersQuery,
  useSuggestedTagsQuery,
  useSavedProblemIdsQuery,
  useCountWithoutTextQuery,
  useSaveProblemMutation,
} = aiApi;
