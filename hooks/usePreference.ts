import { useCallback } from 'react';

import { selectPreference, setPreference, type Preference } from '@/store/preferences-slice';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useToast } from './useToast';

export function usePreference<Value>(preference: Preference<Value>) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const value = useAppSelector((state) => selectPreference(state, preference));
  const setValue = useCallback(
    (next: Value) => void dispatch(setPreference(preference, next)).catch(showError),
    [dispatch, preference, showError],
  );
  return [value, setValue] as const;
}
