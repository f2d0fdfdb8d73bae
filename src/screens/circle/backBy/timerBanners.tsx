import {useState} from 'react';
import {Banner} from '../../../components/Banner';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useBackBy} from './useBackBy';

export function CancellationState() {
  const {timer, isCancelling} = useBackBy();
  const [hasSeenTimer, setHasSeenTimer] = useState(false);
  if (!hasSeenTimer && (timer || isCancelling)) {
    setHasSeenTimer(true);
  }

  if (isCancelling) {
    return (
      <Banner
        tone="warning"
        title="The server does not have your cancellation yet"
        message="Until this phone gets a connection, your circle may still be alerted."
      />
    );
  }
  return (
    hasSeenTimer &&
    !timer && (
      <Banner
        tone="good"
        title="The server has your cancellation"
        message="The timer has ended."
      />
    )
  );
}

export function TimerElsewhere() {
  const {backBy} = useCircleTasks();
  const {elsewhere, timeOf} = useBackBy();
  return (
    elsewhere && (
      <Banner
        icon="stopwatch"
        title="A timer is running from another device"
        message={`It alerts your circle at ${timeOf(Date.parse(elsewhere.dueAt))}.`}
        action={{
          label: 'End that timer',
          onPress: () => backBy.finishElsewhere(elsewhere.id),
        }}
      />
    )
  );
}
