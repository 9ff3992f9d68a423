import { isShareLink } from '@/services/sharing/share-link';

/** `ShareListener` opens a share, so its link must leave the current screen where it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isShareLink(path)) return path;
  return initial ? '/' : null;
}
