import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './useKeyboardHeight';

/** The height of the home bar, less the part that the keyboard covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom - useKeyboardHeight(), 0);
}
