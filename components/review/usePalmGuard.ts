import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

import type { Ink } from '@/lib/ink/ink';

/** Props for a view that keeps touches from the buttons inside it while a stroke is under way. */
export function usePalmGuard(ink: Ink): ViewProps {
  const isWriting = useRef(false);
  useEffect(() => {
    isWriting.current = false;
    return ink.live.listen((stroke) => void (isWriting.current = stroke !== null));
  }, [ink]);
  return { onStartShouldSetResponderCapture: () => isWriting.current };
}
