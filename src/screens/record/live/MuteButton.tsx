import {IconButton} from '../../../components/IconButton';
import {useAthlete, useChangeSettings} from '../../../contexts/AthleteContext';

export function MuteButton() {
  const {voiceCues} = useAthlete();
  const changeSettings = useChangeSettings();
  return (
    <IconButton
      icon={voiceCues ? 'volume-up' : 'volume-mute'}
      label={voiceCues ? 'Turn voice off' : 'Turn voice on'}
      onPress={() => changeSettings({voiceCues: !voiceCues})}
    />
  );
}
