import { useIsFocused } from 'expo-router';

/**
 * Query options that pause a query while its screen is covered, so that a review's results do
 * not refresh screens that nobody sees. Read its data through `useHeld` or `Loaded`.
 */
export const useWhileFocused = () => ({ skip: !useIsFocused() });
