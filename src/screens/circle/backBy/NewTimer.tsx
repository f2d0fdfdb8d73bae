import {nextMomentAt} from '@stridekin/core/circle/backBy';
import {MINUTE_MS} from '@stridekin/core/clock';
import {formatMinutes} from '@stridekin/core/units';
import {useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Chips} from '../../../components/Chips';
import {TimeField} from '../../../components/forms/DateField';
import {Field} from '../../../components/forms/Field';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useDevice} from '../../../contexts/DeviceContext';
import {useBackBy} from './useBackBy';

const DURATIONS = [30, 60, 90, 120, 180].map(minutes => ({
  value: minutes,
  label: formatMinutes(minutes),
}));

/** Minutes from now, or a time of day as HH:mm. */
type Choice = number | string;

export function NewTimer({askPermissions}: {askPermissions(): Promise<void>}) {
  const {backBy} = useCircleTasks();
  const {clock, info} = useDevice();
  const {timeOf} = useBackBy();
  const [choice, setChoice] = useState<Choice>(60);

  const now = clock.now();
  const dueAt =
    typeof choice === 'number'
      ? now + choice * MINUTE_MS
      : nextMomentAt(choice, now, info.timeZone());

  async function start() {
    await askPermissions();
    backBy.set(dueAt);
  }

  return (
    <>
      <AppText>
        If you are late, your circle is alerted with your last position, even if
        this phone is dead.
      </AppText>
      <Field label="Back in">
        <Chips<Choice>
          label="Back in"
          options={DURATIONS}
          value={choice}
          onChange={setChoice}
        />
      </Field>
      <TimeField
        label="Or back by"
        hint={`That is in ${formatMinutes((dueAt - now) / MINUTE_MS)}.`}
        value={timeOf(dueAt)}
        onChange={setChoice}
      />
      <Button icon="stopwatch" label="Start timer" onPress={start} />
      <AppText variant="caption" center>
        You are reminded 5 minutes before, and finishing a workout ends the
        timer. It sends your position every 30 seconds, and shows it to no one
        unless you are late.
      </AppText>
    </>
  );
}
