import { useAction } from './useAction';
import { useServices } from './useServices';

/** Opens the system's page for this app, where a refused permission can be given. */
export function useOpenSystemSettings(): () => Promise<void> {
  const [open] = useAction(useServices().openSystemSettings);
  return open;
}
