import { useHasApiKey } from '@/hooks/useApiKey';

import { KeyEntryCard } from './KeyEntryCard';
import { SavedKeyCard } from './SavedKeyCard';

export function AiKeySettings() {
  const hasKey = useHasApiKey();
  if (hasKey === undefined) return null;
  return hasKey ? <SavedKeyCard /> : <KeyEntryCard />;
}
