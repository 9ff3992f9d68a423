import { tidyApiKey } from '@/lib/ai/api-key';
import { AppError } from '@/lib/errors/app-error';
import type { AppContext } from '@/services/context';
import { getSettings, updateSettings } from '@/services/settings/settings';

/** A native error can quote the arguments of the call that failed, so none is passed on. */
const discreetly = <T>(access: Promise<T>): Promise<T> =>
  access.catch(() => Promise.reject(new AppError('ai.errors.secureStorage')));

export const readApiKey = (app: AppContext) => discreetly(app.secrets.readApiKey());

export async function saveApiKey(app: AppContext, typed: string): Promise<void> {
  await discreetly(app.secrets.writeApiKey(tidyApiKey(typed)));
  await updateSettings(app, { apiKeySet: true });
}

export async function removeApiKey(app: AppContext): Promise<void> {
  await discreetly(app.secrets.removeApiKey());
  await updateSettings(app, { apiKeySet: false });
}

/**
 * Sets `apiKeySet` from secure storage. The two drift apart because the key can outlive an iOS
 * uninstall, and stays behind when the notebook moves to a new device.
 */
export async function reconcileApiKey(app: AppContext): Promise<void> {
  const [key, { apiKeySet }] = await Promise.all([readApiKey(app), getSettings(app)]);
  if (apiKeySet !== !!key) await updateSettings(app, { apiKeySet: !!key });
}
