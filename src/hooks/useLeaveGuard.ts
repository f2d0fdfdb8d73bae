import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDialogs} from '../contexts/DialogContext';

/**
 * Asks before the athlete leaves typed text behind. After saving, call the
 * returned function and then navigate.
 */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  onLeave?: () => void,
): () => void {
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
