import { useAction } from '@/hooks/useAction';
import { useHasApiKey } from '@/hooks/useApiKey';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useHeld } from '@/hooks/useHeld';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useCountWithoutTextQuery } from '@/store/ai-api';
import { transcribeAll } from '@/store/transcription-slice';

/** How many questions could be transcribed, and the action that queues them all. */
export function useTranscribeAll() {
  const dispatch = useAppDispatch();
  const hasKey = useHasApiKey();
  const { skip } = useWhileFocused();
  const count = useHeld(useCountWithoutTextQuery(undefined, { skip: skip || !hasKey }).data);
  const [start] = useAction(() => dispatch(transcribeAll()));
  return { count: hasKey ? count : undefined, start };
}
