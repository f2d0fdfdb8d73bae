import type {Exercise} from '@stridekin/core/api/workouts';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';

export function ChecklistCard({exercises}: {exercises: Exercise[]}) {
  const doneCount = exercises.filter(exercise => exercise.done).length;
  return (
    <Card
      title="Exercises"
      aside={
        <AppText variant="label">
          {doneCount} of {exercises.length} done
        </AppText>
      }>
      {exercises.map(({name, done}, index) => (
        <Inline key={index} accessible gap="m">
          <Icon
            name={done ? 'check-circle' : 'minus-circle'}
            color={done ? 'green' : 'outline'}
          />
          <AppText fill>{name}</AppText>
          {!done && <AppText variant="caption">Skipped</AppText>}
        </Inline>
      ))}
    </Card>
  );
}
