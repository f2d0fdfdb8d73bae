import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '../../../contexts/DialogContext';
import {useRecorder} from '../../../contexts/RecordingContext';
import {useOwnAlertIds} from '../../circle/sos/useSosProgress';

/**
 * Only the athlete can say how an alert or a workout ends. The returned function
 * leads them to one that is open, and says whether there was any.
 */
export function useUnfinished(): () => boolean {
  const {navigate} = useNavigation();
  const {showMenu} = useDialogs();
  const recorder = useRecorder();
  const [alertId] = useOwnAlertIds();

  function findUnfinished() {
    if (alertId) {
      return {
        title: 'Your alert is still open',
        message: 'End it first, so that your circle knows that you are safe.',
        label: 'Open the alert',
        onPress: () => navigate('Sos', {id: alertId}),
      };
    }
    if (recorder.live.get()) {
      return {
        title: 'A workout is under way',
        message: 'Finish or discard it first.',
        label: 'Open the workout',
        onPress: () => navigate('Recording'),
      };
    }
    return null;
  }

  return () => {
    const unfinished = findUnfinished();
    if (unfinished) {
      const {title, message, ...item} = unfinished;
      showMenu({title, message, items: [item]});
    }
    return unfinished !== null;
  };
}
