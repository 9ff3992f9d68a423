import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Switches } from '@/lib/retouch/retouching';
import { openVersions, type Versions } from '@/services/photos/clean-up-versions';

/** Lets the pressed switch reach the screen before the thread is busy with pixels. */
const PAINT_DELAY_MS = 30;

/** The stored picture as the switches make it look, in the shape of a query. */
export function useShownPicture(path: string, { cleanUp, fadePen }: Switches) {
  const { files } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [versions, setVersions] = useState<Versions>();
  const [shown, setShown] = useState<{ data?: SkImage; error?: unknown }>({});

  useEffect(() => {
    const opening = openVersions(files, path).catch((error: unknown) => void setShown({ error }));
    void opening.then(setVersions);
    return () => {
      setVersions(undefined);
      // The canvas draws a frame after it renders, even if it has gone by then.
      void opening.then((opened) => requestAnimationFrame(() => opened?.dispose()));
    };
  }, [files, path, attempt]);

  useEffect(() => {
    if (!versions) return;
    const timer = setTimeout(() => {
      try {
        setShown({ data: versions.under({ cleanUp, fadePen }) });
      } catch (error) {
        setShown({ error });
      }
    }, PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [versions, cleanUp, fadePen]);

  return { ...shown, refetch: () => setAttempt(attempt + 1) };
}
