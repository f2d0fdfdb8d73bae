import type {Settings} from '@stridekin/core/api/account';
import {usePlan} from '../../../api/plan';
import {TimeField} from '../../../components/forms/DateField';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Heading} from '../../../components/Heading';
import {useAthlete, useChangeSettings} from '../../../contexts/AthleteContext';
import {useAction} from '../../../hooks/useAction';
import {usePermission} from '../../../hooks/usePermission';
import {PermissionBanner} from '../../circle/PermissionBanner';

const FIRST_REMINDER_TIME = '07:30';

export function NotificationSettings() {
  const {reminderTime, notifyCircle} = useAthlete();
  const changeSettings = useChangeSettings();
  const permission = usePermission('notifications');
  const hasNoPlan = usePlan().data === null;

  async function toggle(isOn: boolean, changes: Partial<Settings>) {
    if (isOn && permission.state === 'askable') {
      await permission.request();
    }
    await changeSettings(changes);
  }

  const {run: moveReminder} = useAction(
    (time: string) => changeSettings({reminderTime: time}),
    {overlap: true},
  );

  return (
    <>
      <Heading title="Notifications" />
      <PermissionBanner
        permission={permission}
        allowLabel="Allow notifications"
        message="Notifications are off on this phone, so you could miss a reminder, a message or an SOS."
      />
      <ToggleRow
        icon="users"
        title="Circle messages and invites"
        detail="An SOS notifies you either way."
        value={notifyCircle}
        onChange={isOn => toggle(isOn, {notifyCircle: isOn})}
      />
      <ToggleRow
        icon="bell"
        title="Session reminder"
        detail={
          hasNoPlan
            ? 'It starts once you have a goal.'
            : 'On days with a session still to do.'
        }
        value={reminderTime !== null}
        onChange={isOn =>
          toggle(isOn, {reminderTime: isOn ? FIRST_REMINDER_TIME : null})
        }
      />
      {reminderTime !== null && (
        <TimeField
          label="Remind me at"
          value={reminderTime}
          onChange={moveReminder}
        />
      )}
    </>
  );
}
