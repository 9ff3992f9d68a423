/** Moments at which a device would leave the app. The dev menu shows them instead. */
type SystemEvent = 'opened-settings' | 'returned-to-sender';

const events = new EventTarget();

export const announce = (event: SystemEvent): void => void events.dispatchEvent(new Event(event));

export function onSystemEvent(event: SystemEvent, listener: () => void): () => void {
  events.addEventListener(event, listener);
  return () => events.removeEventListener(event, listener);
}

/** The dev menu holds the preview's permissions, so it stands in for the system's settings. */
export const openPreviewSettings = async (): Promise<void> => announce('opened-settings');
