import type {Workout} from '@stridekin/core/api/workouts';
import {EFFORT_DETAILS} from '@stridekin/core/track/bestEfforts';
import {formatStopwatch} from '@stridekin/core/units';
import {useRecordsSetBy} from '../../../api/progress';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Inline} from '../../../components/Inline';
import {Pill} from '../../../components/Pill';

export function BestEffortsCard({workout}: {workout: Workout}) {
  const recordsSetHere = useRecordsSetBy(workout.id);
  return (
    <Card title="Best efforts">
      {workout.bestEfforts.map(({effort, elapsedS}) => (
        <Inline key={effort} accessible>
          <AppText fill>{EFFORT_DETAILS[effort].name}</AppText>
          {recordsSetHere.includes(effort) && (
            <Pill icon="medal" label="Personal best" color="paleAmber" />
          )}
          <AppText variant="strong">{formatStopwatch(elapsedS)}</AppText>
        </Inline>
      ))}
    </Card>
  );
}
