import { useWindowDimensions } from 'react-native';

import { space } from '@/constants/theme';

const GUTTERS = { phone: space.lg, tablet: space.xl, largeTablet: space.xxl };

function sizeClass(shortEdge: number): keyof typeof GUTTERS {
  if (shortEdge < 600) return 'phone';
  return shortEdge < 768 ? 'tablet' : 'largeTablet';
}

/** Layout follows the window and not the device, so that split view works. */
export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  const kind = sizeClass(Math.min(width, height));
  return {
    width,
    height,
    fontScale,
    isPhone: kind === 'phone',
    /** A phone held upright, or a slim split view. */
    isNarrow: sizeClass(width) === 'phone',
    isLandscape: width > height,
    /** The margin at the sides of a screen. */
    gutter: GUTTERS[kind],
  };
}
