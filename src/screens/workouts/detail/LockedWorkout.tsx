import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';

export function LockedWorkout({explanation}: {explanation: string}) {
  return (
    <Screen title="Workout">
      <EmptyState
        icon="lock"
        title="This workout is locked"
        message={explanation}
      />
    </Screen>
  );
}
