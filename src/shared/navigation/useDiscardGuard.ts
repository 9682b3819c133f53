import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { requestConfirmation } from '../ui/ConfirmDialog';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before a back button or gesture removes the screen while `hasChanges` is true.
 * Returns a function that goes back without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
