import {coversDistance, usesGps} from '@stridekin/core/workout/activity';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Screen} from '../../../components/Screen';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import {useSize} from '../../../hooks/useSize';
import type {LiveRecording} from '../../../tasks/recording/types';
import {BackByChip} from '../../circle/backBy/BackByLinks';
import {LivePill} from '../../circle/live/LivePill';
import {SosStrip} from '../../circle/sos/SosStrip';
import {nameOf, pauseWords, SIGNAL_WORDS} from '../readings';
import {Checklist} from './Checklist';
import {useConsoleEntry} from './ConsoleField';
import {Controls} from './Controls';
import {LiveMap} from './LiveMap';
import {MuteButton} from './MuteButton';
import {OutdoorFigures} from './OutdoorFigures';
import {RecordingBanners} from './RecordingBanners';
import {StepCard} from './StepCard';
import {TimerRing} from './TimerRing';
import {TreadmillCards} from './TreadmillCards';
import {useEnding} from './useEnding';

const ROOMY_HEIGHT = 620;
/** The timer ring's share of the screen's height. */
const RING_SHARES = {guided: 0.27, free: 0.3};

export function LiveWorkout({recording}: {recording: LiveRecording}) {
  useKeepAwake();
  const {height, onLayout} = useSize();
  const consoleEntry = useConsoleEntry();
  const {askToDiscard} = useEnding(recording);
  const {activity, guide, paused, isEnding} = recording;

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
  const isCompact = height > 0 && height < ROOMY_HEIGHT;
  const step = guide && (
    <StepCard recording={recording} guide={guide} showsNext={!isCompact} />
  );
  const map = <LiveMap key="map" recording={recording} />;
  const readings = (
    <Fragment key="readings">
      {step}
      <OutdoorFigures recording={recording} isCompact={isCompact} />
    </Fragment>
  );
  // Nobody scrolls while running, so where not all fits the map goes last.
  const isMapLast = isCompact && !!guide && usesGps(activity);
  const outdoors = (
    <>
      {isMapLast ? [readings, map] : [map, readings]}
      <Inline style={styles.centred}>
        <BackByChip />
      </Inline>
    </>
  );
  const indoors = (
    <>
      <TimerRing
        recording={recording}
        size={Math.round(height * RING_SHARES[guide ? 'guided' : 'free'])}
      />
      {step}
      {coversDistance(activity) ? (
        <TreadmillCards recording={recording} consoleEntry={consoleEntry} />
      ) : (
        <Checklist exercises={recording.exercises} />
      )}
    </>
  );

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <Screen
        alignLeft
        title={nameOf(recording)}
        subtitle={
          isMapLast
            ? (pauseWords(recording) ?? SIGNAL_WORDS[recording.signal])
            : undefined
        }
        actions={actions}
        footer={<Controls recording={recording} consoleEntry={consoleEntry} />}>
        <SosStrip />
        <RecordingBanners recording={recording} />
        {usesGps(activity) ? outdoors : indoors}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centred: {justifyContent: 'center'},
});
