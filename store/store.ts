import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { today, type AppContext } from '@/services/context';

import { api } from './api';
import { daySlice } from './day-slice';
import { preferencesSlice } from './preferences-slice';

/** Slices for work in progress add themselves with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(api, daySlice, preferencesSlice);

export const createStore = (app: AppContext, preferences: Record<string, unknown> = {}) =>
  configureStore({
    reducer: rootReducer,
    preloadedState: { day: today(app), preferences },
    // Actions carry photo bytes and thousands of strokes, too much for the checks to walk.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: app },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    // By default a query's result would wait for the next frame before reaching the screen.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Outcome = void> = ThunkAction<Outcome, RootState, AppContext, UnknownAction>;
