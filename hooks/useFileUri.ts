import { useEffect, useMemo, useState } from 'react';

import { useServices } from './useServices';

/** Where a stored file can be loaded from: undefined while looking, null when it is missing. */
export function useFileUri(path: string): string | null | undefined {
  const { files } = useServices();
  const lookup = useMemo(() => files.uri(path), [files, path]);
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (typeof lookup === 'string') return;
    let isCurrent = true;
    void lookup.catch(() => null).then((uri) => isCurrent && setFound({ path, uri }));
    return () => void (isCurrent = false);
  }, [lookup, path]);

  if (typeof lookup === 'string') return lookup;
  return found?.path === path ? found.uri : undefined;
}
