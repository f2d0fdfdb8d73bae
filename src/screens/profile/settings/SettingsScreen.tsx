import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Heading} from '../../../components/Heading';
import {Screen} from '../../../components/Screen';
import {Segments} from '../../../components/Segments';
import {useAthlete, useChangeSettings} from '../../../contexts/AthleteContext';
import {UNIT_OPTIONS} from '../../onboarding/questions/aboutYou';
import {NotificationSettings} from './NotificationSettings';

const WORKOUT_SWITCHES = [
  {
    setting: 'voiceCues',
    icon: 'volume-up',
    title: 'Voice',
    detail: 'Speaks your splits and steps.',
  },
  {
    setting: 'vibrationCues',
    icon: 'mobile-alt',
    title: 'Vibration',
    detail: 'Buzzes at each split and step.',
  },
  {
    setting: 'autoPause',
    icon: 'pause-circle',
    title: 'Auto-pause',
    detail: 'Stops the clock when you stop.',
  },
  {
    setting: 'shareDuringWorkouts',
    icon: 'map-marker-alt',
    title: 'Share my location',
    detail: 'Your circle sees you during each outdoor workout.',
  },
] as const;

export function SettingsScreen() {
  const athlete = useAthlete();
  const changeSettings = useChangeSettings();
  return (
    <Screen title="Settings">
      <Heading title="Units" />
      <Segments
        isSetting
        label="Units"
        options={UNIT_OPTIONS}
        value={athlete.units}
        onChange={units => changeSettings({units})}
      />
      <Heading title="During workouts" />
      {WORKOUT_SWITCHES.map(({setting, ...row}) => (
        <ToggleRow
          key={setting}
          {...row}
          value={athlete[setting]}
          onChange={isOn => changeSettings({[setting]: isOn})}
        />
      ))}
      <NotificationSettings />
    </Screen>
  );
}
