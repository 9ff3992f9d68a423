import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';

import { requiredContext } from './required-context';
import { useWindowSize } from './useWindowSize';

/** In a wider window the Add button has room beside the tab bar. */
export const useAddButtonFloats = (): boolean => useWindowSize().width < 600;

/** The padding that lets content scroll clear of the home bar and, on a tab, the Add button. */
export function useBottomClearance(isTab: boolean): number {
  const { bottom } = useSafeAreaInsets();
  const floats = useAddButtonFloats();
  return bottom + space.xl + (isTab && floats ? size.addButton + space.sm : 0);
}

/** Lets a tab put the floating Add button away while it shows an action bar in that place. */
export const [HideAddButtonContext, useHideAddButton] =
  requiredContext<(isHidden: boolean) => void>('Tabs');
