import { useCallback, useEffect, useState } from 'react';

import { showLanguage } from '@/i18n/setup';
import type { AppContext, Services } from '@/services/context';
import { closeSharedNotebook, openSharedNotebook } from '@/services/notebook/shared-notebook';
import { reconcileApiKey } from '@/services/secrets/api-key';
import { api } from '@/store/api';
import { languagePreference } from '@/store/settings-api';
import { createStore, type AppStore } from '@/store/store';

import type { Restart } from './useRestart';

export type Launch =
  | { status: 'opening' }
  | { status: 'open'; app: AppContext; store: AppStore; isRestart: boolean }
  | { status: 'failed'; error: unknown };

async function open(services: Services, isRestart: boolean): Promise<Launch> {
  // Preferences that cannot be read must not keep the learner from their notebook.
  const preferences = await services.preferences.readAll().catch(() => undefined);
  showLanguage(preferences?.[languagePreference.name]);
  try {
    const app = { ...services, notebook: await openSharedNotebook(services) };
    // On a full disk the flag cannot be put right, but the notebook must still open.
    await reconcileApiKey(app).catch(() => undefined);
    return { status: 'open', app, store: createStore(app, preferences), isRestart };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Opens the notebook and its store, at first and again on each restart. */
export function useLaunch(services: Services): [Launch, Restart] {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });

  useEffect(() => {
    void open(services, false).then(setLaunch);
  }, [services]);

  const store = launch.status === 'open' ? launch.store : null;
  useEffect(() => () => void store?.dispatch(api.util.resetApiState()), [store]);

  const restart = useCallback<Restart>(
    async (change) => {
      setLaunch({ status: 'opening' });
      try {
        await closeSharedNotebook(services);
        await change?.(services);
      } finally {
        setLaunch(await open(services, true));
      }
    },
    [services],
  );

  return [launch, restart];
}
