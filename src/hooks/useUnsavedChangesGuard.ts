import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { createRequiredContext } from '../context/createRequiredContext';

type ConfirmDiscard = (onDiscard: () => void) => void;

export const [ConfirmDiscardContext, useConfirmDiscard] =
  createRequiredContext<ConfirmDiscard>('ConfirmDiscardContext');

/**
 * Asks before the screen closes, by button, gesture or Android Back, while `hasUnsavedChanges`.
 * Call the returned function after saving, just before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeaveAllowed.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
