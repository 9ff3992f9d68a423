import { cardsByIds } from '@/services/questions/cards';
import { createQuestion } from '@/services/questions/create-question';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { findCards, findQuestionIds } from '@/services/questions/find-questions';
import { listScopes, listTags } from '@/services/questions/labels';
import { getQuestion } from '@/services/questions/read-question';
import {
  setArchived,
  setQuestionPhoto,
  updateQuestion,
} from '@/services/questions/update-question';

import { api, run } from './api';

const reads = { providesTags: ['Questions'] } as const;
const writes = { invalidatesTags: ['Questions'] } as const;

export const questionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    question: build.query({ queryFn: run(getQuestion), ...reads }),
    cards: build.query({ queryFn: run(cardsByIds), ...reads }),
    cardPage: build.query({ queryFn: run(findCards), keepUnusedDataFor: 5, ...reads }),
    questionIds: build.query({ queryFn: run(findQuestionIds), keepUnusedDataFor: 0, ...reads }),
    tags: build.query({ queryFn: run(listTags), ...reads }),
    scopes: build.query({ queryFn: run(listScopes), ...reads }),

    createQuestion: build.mutation({ queryFn: run(createQuestion), ...writes }),
    updateQuestion: build.mutation({ queryFn: run(updateQuestion), ...writes }),
    setQuestionPhoto: build.mutation({ queryFn: run(setQuestionPhoto), ...writes }),
    setArchived: build.mutation({ queryFn: run(setArchived), ...writes }),
    deleteQuestions: build.mutation({
      queryFn: run(deleteQuestions),
      invalidatesTags: ['Questions', 'Papers', 'AiResults'],
    }),
  }),
});

export const {
  useQuestionQuery,
  useCardsQuery,
  useCardPageQuery,
  useLazyQuestionIdsQuery,
  useTagsQuery,
  useScopesQuery,
  useCreateQuestionMutation,
  useUpdateQuestionMutation,
  useSetQuestionPhotoMutation,
  useSetArchivedMutation,
  useDeleteQuestionsMutation,
} = questionsApi;
