import {usesGps} from '@stridekin/core/workout/activity';
import {useState} from 'react';
import {ACTIVITY_ICONS} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {useRecorder} from '../../contexts/RecordingContext';
import {useBriefing} from '../../contexts/WearerContext';
import {usePermission} from '../../hooks/usePermission';
import {useWarmLocation} from '../../hooks/useWarmLocation';
import type {WorkoutRequest} from '../../tasks/recording/types';
import {SIGNAL_WORDS} from '../record/readings';
import {LocationPrompt} from './LocationPrompt';
import {keyOf, offersOf} from './offers';
import {Disc} from './parts/Discs';
import {Face} from './parts/Face';
import {FaceText} from './parts/FaceText';
import {SyncButton, SyncFace} from './SyncFace';
import {useSensorAccess, type LocationProblem} from './useSensorAccess';

function Signal() {
  const {signal} = useWarmLocation();
  return (
    <FaceText color={signal === 'good' ? 'green' : 'muted'}>
      {SIGNAL_WORDS[signal]}
    </FaceText>
  );
}

function LocationLine() {
  const {state = 'askable'} = usePermission('location');
  if (state === 'granted') {
    return <Signal />;
  }
  return state === 'askable' ? (
    <FaceText>Outdoors</FaceText>
  ) : (
    <FaceText color="rust">Location off</FaceText>
  );
}

/** One workout at a time between arrows, so that no list runs off the circle. */
export function StartFace() {
  const briefing = useBriefing();
  const recorder = useRecorder();
  const askForSensors = useSensorAccess();
  const [chosen, setChosen] = useState<string>();
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const [showsSync, setShowsSync] = useState(false);

  const offers = offersOf(briefing);
  const keys = offers.map(keyOf);
  const index = Math.max(0, keys.indexOf(chosen ?? ''));
  const offer = offers[index];
  const turn = (by: number) =>
    setChosen(keys[(index + by + keys.length) % keys.length]);

  async function start(request: WorkoutRequest) {
    const obstacle = await askForSensors(request.activity);
    setProblem(obstacle);
    if (!obstacle) {
      await recorder.start(request, {autoPause: briefing.wearer.autoPause});
    }
  }

  if (problem) {
    return (
      <LocationPrompt problem={problem} onClose={() => setProblem(null)} />
    );
  }
  if (showsSync) {
    return <SyncFace onBack={() => setShowsSync(false)} />;
  }
  return (
    offer && (
      <Face>
        {usesGps(offer.request.activity) ? (
          <LocationLine />
        ) : (
          <FaceText>Indoors</FaceText>
        )}
        <FaceText kind="title" aria-live="polite">
          {offer.name}
        </FaceText>
        <Inline>
          <IconButton
            icon="angle-left"
            label="Previous workout"
            onPress={() => turn(-1)}
          />
          <Disc
            icon={ACTIVITY_ICONS[offer.request.activity]}
            label={`Start ${offer.name.toLowerCase()}`}
            size={70}
            onPress={() => start(offer.request)}
          />
          <IconButton
            icon="angle-right"
            label="Next workout"
            onPress={() => turn(1)}
          />
        </Inline>
        <FaceText color="text">{offer.detail}</FaceText>
        <SyncButton onPress={() => setShowsSync(true)} />
      </Face>
    )
  );
}
