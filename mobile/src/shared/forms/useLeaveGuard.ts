import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useFeedback } from '../feedback/FeedbackProvider';
import type { Question } from '../feedback/Prompt';

export const discardQuestion: Question = {
  title: 'Discard what you typed?',
  message: 'It has not been saved.',
  icon: 'text-box-remove-outline',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the screen is left while `unsaved` holds. Call the returned function after a save,
 * just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirm(discardQuestion))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    const hold = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [unsaved]);

  return useCallback(() => {
    saved.current = true;
  }, []);
}
