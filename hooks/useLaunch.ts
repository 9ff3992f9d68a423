import { useCallback, useEffect, useRef, useState } from 'react';

import { showLanguage } from '@/i18n/setup';
import type { AppContext, Services } from '@/services/context';
import { openNotebook } from '@/services/notebook/notebook';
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
    const app = { ...services, notebook: await openNotebook(services) };
    // On a full disk the flag cannot be put right, but the notebook must still open.
    await reconcileApiKey(app).catch(() => undefined);
    return { status: 'open', app, store: createStore(app, preferences), isRestart };
  } catch (error) {
    return { status: 'failed', error };
  }
}

async function close(launch: Launch | undefined): Promise<void> {
  if (launch?.status !== 'open') return;
  await launch.app.notebook.close();
}

/** Opens the notebook and its store, at first and again on each restart. */
export function useLaunch(services: Services): [Launch, Restart] {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const current = useRef<Promise<Launch>>(undefined);

  useEffect(() => {
    current.current ??= open(services, false);
    void current.current.then(setLaunch);
  }, [services]);

  const store = launch.status === 'open' ? launch.store : null;
  useEffect(() => () => void store?.dispatch(api.util.resetApiState()), [store]);

  const restart = useCallback<Restart>(
    async (change) => {
      setLaunch({ status: 'opening' });
      try {
        await close(await current.current);
        await change?.(services);
      } finally {
        current.current = open(services, true);
        setLaunch(await current.current);
      }
    },
    [services],
  );

  return [launch, restart];
}
