import { createSlice } from '@reduxjs/toolkit';

import { rootReducer } from './store';

/** A reminder or a share decides the first screen, so unfinished work must not reopen over it. */
const launchSlice = createSlice({
  name: 'launch',
  initialState: { fromOutside: false },
  reducers: { openedFromOutside: () => ({ fromOutside: true }) },
}).injectInto(rootReducer);

export const { openedFromOutside } = launchSlice.actions;
export const selectOpenedFromOutside = (state: object) =>
  launchSlice.selectSlice(state).fromOutside;
