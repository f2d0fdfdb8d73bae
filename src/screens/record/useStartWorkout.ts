import {useNavigation} from '@react-navigation/native';
import type {Paces} from '@stridekin/core/fitness/paces';
import type {PlannedSession} from '@stridekin/core/plan/types';
import {usesGps, type Activity} from '@stridekin/core/workout/activity';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDevice} from '../../contexts/DeviceContext';
import {useDialogs, type MenuItem} from '../../contexts/DialogContext';
import {useRecorder} from '../../contexts/RecordingContext';
import {plannedWorkout} from '../../tasks/recording/plannedWorkout';
import type {WorkoutRequest} from '../../tasks/recording/types';
import {useLocationAccess} from './useLocationAccess';

interface SessionRequest {
  session: PlannedSession;
  paces: Paces | null;
  /** In place of the session's own, as for a run on a treadmill. */
  activity?: Activity;
}

/** Starts a free workout, a planned session or a list of steps, and shows it. */
export function useStartWorkout() {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const {permissions} = useDevice();
  const {units, autoPause} = useAthlete();
  const {showMenu} = useDialogs();
  const askForLocation = useLocationAccess();

  const showRecording = () =>
    navigation.navigate('Recording', undefined, {pop: true});

  function waysWithoutLocation(request: WorkoutRequest): MenuItem[] {
    const settings: MenuItem = {
      label: 'Open Settings',
      onPress: () => permissions.openSettings(),
    };
    const treadmill: MenuItem = {
      label: 'Use a treadmill',
      onPress: () => start({...request, activity: 'treadmill'}),
    };
    const isOnFoot = request.activity === 'run' || request.activity === 'walk';
    return isOnFoot ? [settings, treadmill] : [settings];
  }

  async function start(request: WorkoutRequest): Promise<void> {
    await recorder.ready;
    if (recorder.live.get()) {
      return showMenu({
        title: 'A workout is under way',
        message: 'Finish or discard it before you start another.',
        items: [{label: 'Go to the workout', onPress: showRecording}],
      });
    }
    const problem = usesGps(request.activity) && (await askForLocation());
    if (problem) {
      return showMenu({...problem, items: waysWithoutLocation(request)});
    }
    await recorder.start(request, {autoPause});
    showRecording();
  }

  return async (request: WorkoutRequest | SessionRequest) => {
    if (!('session' in request)) {
      return start(request);
    }
    const planned = plannedWorkout(request.session, request.paces, units);
    return start({...planned, activity: request.activity ?? planned.activity});
  };
}
