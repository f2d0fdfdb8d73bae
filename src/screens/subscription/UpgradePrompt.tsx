import {useNavigation} from '@react-navigation/native';
import {TIER_BENEFITS, type Tier} from '@stridekin/core/tiers';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Pill';

interface UpgradePromptProps {
  /** What is locked, such as "Yoga library". */
  title: string;
  /** What the athlete would get, or why it is locked. */
  message: string;
  /** The lowest tier that opens it. */
  tier: Tier;
}

export function UpgradePrompt({title, message, tier}: UpgradePromptProps) {
  const navigation = useNavigation();
  const {name} = TIER_BENEFITS[tier];
  return (
    <Card
      title={title}
      aside={<Pill icon="lock" label={name} color="paleAmber" />}>
      <AppText variant="caption">{message}</AppText>
      <Button
        label={`Upgrade to ${name}`}
        onPress={() => navigation.navigate('Subscription', {needed: tier})}
      />
    </Card>
  );
}
