import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from './store';

export interface Preference<Value> {
  name: string;
  initial: Value;
}

/** A preference whose shape changes takes a new name. */
export const definePreference = <Value>(name: string, initial: Value): Preference<Value> => ({
  name,
  initial,
});

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {} as Record<string, unknown>,
  reducers: {
    changed(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      state[payload.name] = payload.value;
    },
  },
});

export const selectPreference = <Value>(state: RootState, { name, initial }: Preference<Value>) =>
  (state.preferences[name] ?? initial) as Value;

export const setPreference =
  <Value>({ name }: Preference<Value>, value: Value): AppThunk<Promise<void>> =>
  (dispatch, _, app) => {
    dispatch(preferencesSlice.actions.changed({ name, value }));
    return app.preferences.write(name, value);
  };
