import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import type { Ink } from '@/lib/ink/ink';
import type { PageWindow } from '@/lib/ink/viewport';
import { PagePicture } from '@/services/ink/page-picture';

interface Props {
  ink: Ink;
  window: PageWindow;
  isMoving: boolean;
}

export function SettledInk({ ink, window, isMoving }: Props) {
  const [source] = useState(() => new PagePicture());
  const picture = useSyncExternalStore(source.changed.listen, () => source.current);
  const { page } = window;

  useLayoutEffect(() => source.follow(ink, page, PixelRatio.get()), [source, ink, page]);
  useLayoutEffect(() => source.show(window, isMoving), [source, ink, window, isMoving]);
  useEffect(() => source.freeOlderThan(picture), [source, picture]);
  useEffect(() => () => source.freeAll(), [source]);

  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}
