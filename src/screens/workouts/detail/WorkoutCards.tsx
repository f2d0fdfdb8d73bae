import {ACTIVITY_NAMES} from '@stridekin/core/workout/activity';
import {splitsOf} from '@stridekin/core/workout/analysis';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {memo} from 'react';
import {AppText} from '../../../components/AppText';
import {useAthlete} from '../../../contexts/AthleteContext';
import {ShareButtons} from '../../studio/ShareButtons';
import {Achievements} from './Achievements';
import {BestEffortsCard} from './BestEffortsCard';
import {ChartsCard} from './ChartsCard';
import {ChecklistCard} from './ChecklistCard';
import {ConsoleDistanceCard} from './ConsoleDistanceCard';
import {EffortCard} from './EffortCard';
import {FiguresCard} from './FiguresCard';
import {SplitsCard} from './SplitsCard';
import {WorkoutMap} from './WorkoutMap';
import {ZonesCard} from './ZonesCard';

const SOURCE_WORDS = {
  phone: 'from your phone',
  watch: 'from your watch',
  import: 'from an imported file',
};

interface WorkoutCardsProps {
  routed: RoutedWorkout;
  /** Rating the effort is then the main thing to do, so it comes first. */
  justFinished: boolean;
}

function Cards({routed, justFinished}: WorkoutCardsProps) {
  const {units} = useAthlete();
  const {workout, route} = routed;
  const splits = route.length > 0 ? splitsOf(routed, units) : [];
  const effort = <EffortCard routed={routed} />;
  return (
    <>
      {justFinished && <Achievements workout={workout} />}
      <WorkoutMap route={route} splits={splits} />
      <FiguresCard workout={workout} />
      {workout.type === 'treadmill' && <ConsoleDistanceCard routed={routed} />}
      {justFinished && effort}

      <ShareButtons workoutId={workout.id} />
      {splits.length > 0 && <SplitsCard type={workout.type} splits={splits} />}
      <ChartsCard routed={routed} />
      <ZonesCard routed={routed} />
      {workout.exercises.length > 0 && (
        <ChecklistCard exercises={workout.exercises} />
      )}
      {workout.bestEfforts.length > 0 && <BestEffortsCard workout={workout} />}
      {!justFinished && effort}
      <AppText variant="caption" center>
        {ACTIVITY_NAMES[workout.type]} {SOURCE_WORDS[workout.source]}
      </AppText>
    </>
  );
}

/** Drawn again only when the workout changes, since that walks its whole route. */
export const WorkoutCards = memo(Cards);
