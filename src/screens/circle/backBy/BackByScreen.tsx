import {NO_EMERGENCY_SERVICES} from '@stridekin/core/circle/wording';
import {useState} from 'react';
import {useCircle} from '../../../api/circle';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {usePermission} from '../../../hooks/usePermission';
import {PermissionBanner} from '../PermissionBanner';
import {useOpenCircle} from '../useOpenCircle';
import {NewTimer} from './NewTimer';
import {RunningTimer} from './RunningTimer';
import {useBackBy} from './useBackBy';

function CancellationState() {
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

function TimerElsewhere() {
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

export function BackByScreen() {
  const {backBy} = useCircleTasks();
  const {timer} = useBackBy();
  const members = useCircle().data?.members;
  const openCircle = useOpenCircle();
  const location = usePermission('location');
  const notifications = usePermission('notifications');

  async function askPermissions() {
    await location.request();
    await notifications.request();
  }

  return (
    <Screen
      title="Back-by timer"
      footer={
        timer && (
          <Button
            icon="home"
            label="I'm back"
            onPress={() => backBy.finish()}
          />
        )
      }>
      {members?.length === 0 && (
        <Banner
          tone="warning"
          message="Your circle is empty, so a timer would alert no one."
          action={{
            label: 'Invite someone',
            onPress: () => openCircle('members'),
          }}
        />
      )}
      <CancellationState />
      <TimerElsewhere />
      {timer ? (
        <>
          <RunningTimer timer={timer} />
          <PermissionBanner
            permission={location}
            allowLabel="Allow location"
            message="Without location, the alert cannot say where you were."
          />
          <PermissionBanner
            permission={notifications}
            allowLabel="Allow notifications"
            message="Without notifications, you get no reminder."
          />
        </>
      ) : (
        <NewTimer askPermissions={askPermissions} />
      )}
      <AppText variant="label" center>
        {NO_EMERGENCY_SERVICES}
      </AppText>
    </Screen>
  );
}
