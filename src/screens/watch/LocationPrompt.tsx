import {useRecordingDevice} from '../../contexts/DeviceContext';
import {Prompt} from './parts/Prompt';
import type {LocationProblem} from './useSensorAccess';

const TITLES: Record<LocationProblem, string> = {
  denied: 'Location is off',
  approximate: 'Location is vague',
};

interface LocationPromptProps {
  problem: LocationProblem;
  onClose(): void;
}

export function LocationPrompt({problem, onClose}: LocationPromptProps) {
  const {permissions} = useRecordingDevice();

  async function openSettings() {
    await permissions.openSettings();
    onClose();
  }

  return (
    <Prompt
      title={TITLES[problem]}
      message="Allow precise location to record outdoors. Treadmill works without it."
      choices={[{label: 'Settings', icon: 'cog', onPress: openSettings}]}
      onBack={onClose}
    />
  );
}
