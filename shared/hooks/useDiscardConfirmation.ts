import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmation } from './useConfirmation';

/**
 * Asks before the screen closes while `hasUnsavedChanges`, whether a button, a swipe or Android's
 * back button closes it. Call the returned function before closing a screen that has just saved.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isConfirmationSkipped = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isConfirmationSkipped.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return () => {
    isConfirmationSkipped.current = true;
  };
}
