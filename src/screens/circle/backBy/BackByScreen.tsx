import {NO_EMERGENCY_SERVICES} from '@stridekin/core/circle/wording';
import {useCircle} from '../../../api/circle';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useIsOnline} from '../../../contexts/SessionContext';
import {usePermission} from '../../../hooks/usePermission';
import {PermissionBanner} from '../PermissionBanner';
import {useOpenCircle} from '../useOpenCircle';
import {NewTimer} from './NewTimer';
import {RunningTimer} from './RunningTimer';
import {CancellationState, TimerElsewhere} from './timerBanners';
import {useBackBy} from './useBackBy';

export function BackByScreen() {
  const {backBy} = useCircleTasks();
  const {timer} = useBackBy();
  const isOnline = useIsOnline();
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
      {!isOnline && !timer && (
        <Banner
          tone="warning"
          icon="wifi"
          message="You are offline. A timer protects you only after this phone reconnects."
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
