import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useChangeSettings} from '../../contexts/AthleteContext';

export function OnboardingScreen() {
  const changeSettings = useChangeSettings();
  return (
    <Screen title="Welcome">
      <Button
        label="Continue"
        onPress={() => changeSettings({onboarded: true})}
      />
    </Screen>
  );
}
