import { useKeyboardHeight } from './useKeyboardHeight';

/** With a scanner gun or a hardware keyboard, iOS reports its shortcut bar as the keyboard. */
const MAX_SHORTCUT_BAR_HEIGHT = 100;

export function useIsKeyboardVisible(): boolean {
  return useKeyboardHeight() > MAX_SHORTCUT_BAR_HEIGHT;
}
