import { removeApiKey, saveApiKey } from '@/services/secrets/api-key';
import { api } from '@/store/api';
import { useSettingsQuery } from '@/store/settings-api';
import { runFailureDismissed, transcriptionsStopped } from '@/store/transcription-slice';

import { useApp } from './useApp';
import { useAppDispatch } from './useAppStore';

/** Undefined until the settings have loaded. */
export const useHasApiKey = (): boolean | undefined => useSettingsQuery().data?.apiKeySet;

/** The key goes straight to the secrets service, because a Redux action would carry it. */
export function useApiKey() {
  const app = useApp();
  const dispatch = useAppDispatch();

  async function change(work: Promise<void>) {
    await work;
    dispatch(transcriptionsStopped());
    dispatch(runFailureDismissed());
    dispatch(api.util.invalidateTags(['Settings']));
  }

  return {
    saveKey: (typed: string) => change(saveApiKey(app, typed)),
    removeKey: () => change(removeApiKey(app)),
  };
}
