import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';

import { requiredContext } from './required-context';
import { useWindowSize } from './useWindowSize';

/** The padding that lets content scroll clear of the home bar and, on a tab, the Add button. */
export function useBottomClearance(isTab: boolean): number {
  const { bottom } = useSafeAreaInsets();
  const { isNarrow } = useWindowSize();
  return bottom + space.xl + (isTab && isNarrow ? size.addButton + space.sm : 0);
}

/** Lets a tab put the floating Add button away while it shows an action bar in that place. */
export const [HideAddButtonContext, useHideAddButton] =
  requiredContext<(isHidden: boolean) => void>('Tabs');
