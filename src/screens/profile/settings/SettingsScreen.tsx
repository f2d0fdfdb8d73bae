import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Heading} from '../../../components/Heading';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {Segments} from '../../../components/Segments';
import {useAthlete, useChangeSettings} from '../../../contexts/AthleteContext';
import type {ScreenProps} from '../../../navigation/routes';
import {UNIT_OPTIONS} from '../../onboarding/questions/aboutYou';
import {NotificationSettings} from './NotificationSettings';

const WORKOUT_SWITCHES = [
  {
    setting: 'voiceCues',
    icon: 'volume-up',
    title: 'Voice',
    detail: 'Calls splits and intervals.',
  },
  {
    setting: 'vibrationCues',
    icon: 'mobile-alt',
    title: 'Vibration',
    detail: 'Marks splits and intervals.',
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
    title: 'Share during workouts',
    detail: 'Your circle sees you during each outdoor workout.',
  },
] as const;

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const athlete = useAthlete();
  const changeSettings = useChangeSettings();
  return (
    <Screen title="Settings">
      <ListRow
        icon="id-card"
        title="Your details"
        detail="Name, year of birth, maximum heart rate"
        onPress={() => navigation.navigate('PersonalDetails')}
      />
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
