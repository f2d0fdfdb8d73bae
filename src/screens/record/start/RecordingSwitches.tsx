import {usesGps, type Activity} from '@stridekin/core/workout/activity';
import {Chip} from '../../../components/Chips';
import {Inline} from '../../../components/Inline';
import {useAthlete, useChangeSettings} from '../../../contexts/AthleteContext';

interface SwitchChipProps {
  label: string;
  setting: 'voiceCues' | 'vibrationCues' | 'autoPause';
}

function SwitchChip({label, setting}: SwitchChipProps) {
  const isOn = useAthlete()[setting];
  const changeSettings = useChangeSettings();
  return (
    <Chip
      label={`${label} ${isOn ? 'on' : 'off'}`}
      onPress={() => changeSettings({[setting]: !isOn})}
    />
  );
}

export function RecordingSwitches({activity}: {activity: Activity}) {
  return (
    <Inline wrap>
      <SwitchChip label="Voice" setting="voiceCues" />
      <SwitchChip label="Vibration" setting="vibrationCues" />
      {usesGps(activity) && (
        <SwitchChip label="Auto-pause" setting="autoPause" />
      )}
    </Inline>
  );
}
