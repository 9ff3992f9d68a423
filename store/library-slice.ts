import { createSlice } from '@reduxjs/toolkit';

import { questionsApi } from './questions-api';
import { rootReducer } from './store';

const librarySlice = createSlice({
  name: 'library',
  initialState: { saved: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(questionsApi.endpoints.createQuestion.matchFulfilled, (state) => {
      state.saved += 1;
    }),
}).injectInto(rootReducer);

/** How many questions the learner has saved since launch. */
export const selectSavedCount = (state: object): number => librarySlice.selectSlice(state).saved;
