import { transcriptionAsked } from '@/store/transcription-slice';

import { useHasApiKey } from './useApiKey';
import { useAppDispatch } from './useAppStore';

/** Has a question that was just saved transcribed in the background, if there is a key. */
export function useTranscribe(): (questionId: string) => void {
  const dispatch = useAppDispatch();
  const hasKey = useHasApiKey();
  return (questionId) => {
    if (hasKey) dispatch(transcriptionAsked({ questionId, origin: 'save' }));
  };
}
