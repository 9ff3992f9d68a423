import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QuestionQuery } from '@/services/questions/find-questions';

import { questionsApi } from './questions-api';
import { rootReducer } from './store';

const WHOLE_LIBRARY: QuestionQuery = { filter: {}, sort: 'newest' };

export const librarySlice = createSlice({
  name: 'library',
  initialState: WHOLE_LIBRARY,
  reducers: { queryChanged: (_, action: PayloadAction<QuestionQuery>) => action.payload },
  // Saving leads to Library, where an old search must not hide the new question.
  extraReducers: (builder) =>
    builder.addMatcher(questionsApi.endpoints.createQuestion.matchFulfilled, () => WHOLE_LIBRARY),
}).injectInto(rootReducer);
