import { createFakeNotifier } from './fake-notifier';

const DENIED = 'preview:notifications-denied';

export const previewNotifier = createFakeNotifier(
  localStorage.getItem(DENIED) ? 'denied' : 'granted',
);

/** As if the learner had changed the permission in the system's settings and come back. */
export function allowNotifications(allowed: boolean): void {
  if (allowed) localStorage.removeItem(DENIED);
  else localStorage.setItem(DENIED, 'yes');
  previewNotifier.status = allowed ? 'granted' : 'denied';
  document.dispatchEvent(new Event('visibilitychange'));
}
