import {useNavigation} from '@react-navigation/native';
import {MINUTE_MS} from '@stridekin/core/clock';
import {formatMinutes} from '@stridekin/core/units';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Inline} from '../../../components/Inline';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useDevice} from '../../../contexts/DeviceContext';
import type {Timer} from '../../../tasks/circle/BackByTimer';
import {useOwnAlertIds} from '../sos/useSosProgress';
import {useBackBy} from './useBackBy';

const EXTENSIONS_MIN = [15, 30, 60];

function ServerState({timer}: {timer: Timer}) {
  const {navigate} = useNavigation();
  const {timeOf} = useBackBy();
  const [alertId] = useOwnAlertIds();
  if (timer.hasFired) {
    return (
      <Banner
        tone="problem"
        title="Your timer has raised an alert"
        message="It shows your circle where you are. Adding time, or saying that you are back, cancels it."
        action={
          alertId
            ? {
                label: 'See who has it',
                onPress: () => navigate('Sos', {id: alertId}),
              }
            : undefined
        }
      />
    );
  }
  if (timer.confirmedDueAt === null) {
    return (
      <Banner
        tone="warning"
        title="The server does not have your timer yet"
        message="Until this phone gets a connection, no one will be alerted."
      />
    );
  }
  const alertTime = timeOf(timer.confirmedDueAt);
  return timer.confirmedDueAt === timer.dueAt ? (
    <Banner
      tone="good"
      title="The server has your timer"
      message={`It alerts your circle at ${alertTime}, even if this phone is off.`}
    />
  ) : (
    <Banner
      tone="warning"
      title="The server does not have the new time yet"
      message={`Unless this phone gets a connection, it alerts your circle at ${alertTime}.`}
    />
  );
}

export function RunningTimer({timer}: {timer: Timer}) {
  const {backBy} = useCircleTasks();
  const {clock} = useDevice();
  const {timeOf, leftMs} = useBackBy();

  const extend = (minutes: number) =>
    backBy.set(Math.max(timer.dueAt, clock.now()) + minutes * MINUTE_MS);

  return (
    <>
      <Card>
        <AppText variant="hero" center>
          {timeOf(timer.dueAt)}
        </AppText>
        <AppText color="muted" center>
          {leftMs > 0
            ? `${formatMinutes(Math.max(1, leftMs / MINUTE_MS))} left`
            : 'Time is up'}
        </AppText>
      </Card>
      <ServerState timer={timer} />
      <Inline>
        {EXTENSIONS_MIN.map(minutes => (
          <Button
            key={minutes}
            fill
            kind="outline"
            label={`+${formatMinutes(minutes)}`}
            onPress={() => extend(minutes)}
          />
        ))}
      </Inline>
    </>
  );
}
