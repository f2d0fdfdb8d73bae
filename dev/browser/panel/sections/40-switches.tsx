import type {
  PermissionName,
  PermissionState,
} from '../../../../src/device/permissions';
import {useObservable} from '../../../../src/hooks/useObservable';
import {Choice, Section, Switch, type SectionProps} from '../parts';

const NETWORK = [
  [true, 'On'],
  [false, 'Off'],
] as const;
const DISK = [
  [false, 'Has room'],
  [true, 'Full'],
] as const;
const ANSWERS = [
  ['askable', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
] as const;
const LOCATION_ANSWERS = [['approximate', 'Approximate'], ...ANSWERS] as const;
const PERMISSIONS = [
  ['location', 'Location'],
  ['backgroundLocation', 'Background location'],
  ['notifications', 'Notifications'],
  ['heartRate', 'Heart rate (watch)'],
] as const;

export default function Switches({simulator}: SectionProps) {
  const states = useObservable(simulator.permissions);

  function setPermission(name: PermissionName, state: PermissionState) {
    simulator.permissions.set({...states, [name]: state});
    // On a phone, the athlete would now come back from the system's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <Section title="Network and permissions">
      <Switch label="Network" setting={simulator.isOnline} options={NETWORK} />
      <Switch label="Disk" setting={simulator.isDiskFull} options={DISK} />
      {PERMISSIONS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          options={name === 'location' ? LOCATION_ANSWERS : ANSWERS}
          value={states[name]}
          onChange={state => setPermission(name, state)}
        />
      ))}
    </Section>
  );
}
