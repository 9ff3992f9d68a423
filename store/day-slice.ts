import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Day } from '@/lib/calendar/day';
import { today } from '@/services/context';

import { api } from './api';
import type { AppThunk } from './store';

export const daySlice = createSlice({
  name: 'day',
  initialState: '' as Day,
  reducers: { turned: (_, action: PayloadAction<Day>) => action.payload },
});

/** Turns the day over if the clock has moved on, and with it everything that is due. */
export const checkDay = (): AppThunk => (dispatch, getState, app) => {
  const day = today(app);
  if (day === getState().day) return;
  dispatch(daySlice.actions.turned(day));
  dispatch(api.util.invalidateTags(['Questions']));
};
