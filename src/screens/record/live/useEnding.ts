import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useRecorder} from '../../../contexts/RecordingContext';
import type {LiveRecording} from '../../../tasks/recording/types';
import {isNearlyEmpty, progressWords} from '../readings';

/** The ways out of a recording. It runs on while a question is open. */
export function useEnding(recording: LiveRecording) {
  const navigation = useNavigation();
  const {key} = useRoute();
  const recorder = useRecorder();
  const {units} = useAthlete();
  const {showMenu} = useDialogs();

  async function finish() {
    const id = await recorder.finish();
    const showSummary = StackActions.replace('Workout', {
      id,
      justFinished: true,
    });
    // Only this screen is replaced, even if an SOS has covered it meanwhile.
    navigation.dispatch({
      ...showSummary,
      source: key,
      target: navigation.getState()?.key,
    });
  }

  async function discard() {
    await recorder.discard();
    navigation.goBack();
  }

  const discardItem = {label: 'Discard', destructive: true, onPress: discard};

  const askToDiscard = () =>
    showMenu({
      title: 'Discard this workout?',
      message: `${progressWords(recording, units)} will be lost for good.`,
      items: [discardItem],
      cancelLabel: 'Keep it',
    });

  function askToFinish() {
    const question = isNearlyEmpty(recording)
      ? {
          title: 'Keep this workout?',
          message: 'There is next to nothing in it so far.',
          items: [{label: 'Save anyway', onPress: finish}, discardItem],
        }
      : {
          title: 'Finish this workout?',
          message: progressWords(recording, units),
          items: [{label: 'Finish and save', onPress: finish}],
        };
    showMenu({...question, cancelLabel: 'Keep going'});
  }

  return {finish, askToFinish, askToDiscard};
}
