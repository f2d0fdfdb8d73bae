import {coversDistance, usesGps} from '@stridekin/core/workout/activity';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Screen} from '../../../components/Screen';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import type {LiveRecording} from '../../../tasks/recording/types';
import {BackByChip} from '../../circle/backBy/BackByLinks';
import {LivePill} from '../../circle/live/LivePill';
import {SosButton} from '../../circle/sos/SosButton';
import {SosCaveat} from '../../circle/sos/SosCaveat';
import {SosStrip} from '../../circle/sos/SosStrip';
import {nameOf} from '../readings';
import {Checklist} from './Checklist';
import {useConsoleEntry} from './ConsoleField';
import {FinishButton} from './FinishButton';
import {LiveMap} from './LiveMap';
import {MuteButton} from './MuteButton';
import {OutdoorFigures} from './OutdoorFigures';
import {PauseButton} from './PauseButton';
import {RecordingBanners} from './RecordingBanners';
import {StepCard} from './StepCard';
import {TimerRing} from './TimerRing';
import {TreadmillCards} from './TreadmillCards';
import {useEnding} from './useEnding';

export function LiveWorkout({recording}: {recording: LiveRecording}) {
  useKeepAwake();
  const consoleEntry = useConsoleEntry();
  const {askToDiscard} = useEnding(recording);
  const {activity, guide, paused, isEnding} = recording;
  const isOutdoors = usesGps(activity);

  const actions = (
    <>
      <LivePill />
      {paused && !isEnding && (
        <IconButton
          icon="trash-alt"
          color="red"
          label="Discard workout"
          onPress={askToDiscard}
        />
      )}
      <MuteButton />
    </>
  );
  const controls = (
    <>
      <Inline gap="xl" style={styles.centred}>
        <SosButton />
        <PauseButton recording={recording} />
        <FinishButton recording={recording} consoleEntry={consoleEntry} />
      </Inline>
      <SosCaveat />
    </>
  );

  return (
    <Screen
      alignLeft
      title={nameOf(recording)}
      actions={actions}
      footer={controls}>
      <SosStrip />
      <RecordingBanners recording={recording} />
      {isOutdoors ? (
        <LiveMap recording={recording} />
      ) : (
        <TimerRing recording={recording} />
      )}
      {guide && <StepCard guide={guide} />}
      {isOutdoors && (
        <>
          <OutdoorFigures recording={recording} />
          <Inline style={styles.centred}>
            <BackByChip />
          </Inline>
        </>
      )}
      {activity === 'treadmill' && (
        <TreadmillCards recording={recording} consoleEntry={consoleEntry} />
      )}
      {!coversDistance(activity) && (
        <Checklist exercises={recording.exercises} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: {justifyContent: 'center'},
});
