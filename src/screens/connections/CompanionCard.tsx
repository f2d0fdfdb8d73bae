import {useNavigation} from '@react-navigation/native';
import type {Companion} from '@stridekin/core/api/watch';
import {formatAge} from '@stridekin/core/dateText';
import {useCompanion, useCompanionChanges} from '../../api/companion';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Inline} from '../../components/Inline';
import {Loaded} from '../../components/Loaded';
import {Pill} from '../../components/Pill';
import {useDialogs} from '../../contexts/DialogContext';
import {useNow} from '../../hooks/useTime';

const PILLS = {
  linked: {label: 'Paired', color: 'paleGreen'},
  unlinked: {label: 'Not paired', color: 'track'},
} as const;

function PairingControls({status, name, lastSyncAt}: Companion) {
  const navigation = useNavigation();
  const changes = useCompanionChanges();
  const {confirm} = useDialogs();
  const now = useNow();

  const pair = () => navigation.navigate('PairWatch');

  async function unpair() {
    const isSure = await confirm({
      title: 'Unpair your watch?',
      message:
        'It stops syncing at once. Workouts that it has not sent stay on it until you pair it again.',
      confirmLabel: 'Unpair',
      destructive: true,
    });
    if (isSure) {
      await changes.unpair();
    }
  }

  if (status === 'unlinked') {
    return (
      <>
        <AppText variant="caption">
          Leave your phone at home. Stridekin for Wear OS records your route and
          heart rate, and guides today’s session.
        </AppText>
        <Button label="Pair a watch" icon="stopwatch" onPress={pair} />
      </>
    );
  }
  return (
    <>
      <AppText variant="caption">
        {name || 'Your watch'}{' '}
        {lastSyncAt
          ? `last synced ${formatAge(now - Date.parse(lastSyncAt))}.`
          : 'has not synced yet. Keep Stridekin open on it.'}
      </AppText>
      <Inline>
        <Button label="Enter a code" kind="outline" fill onPress={pair} />
        <Button label="Unpair" kind="outline" fill onPress={unpair} />
      </Inline>
    </>
  );
}

export function CompanionCard() {
  const companion = useCompanion();
  return (
    <Card
      title="Wear OS watch"
      aside={companion.data && <Pill {...PILLS[companion.data.status]} />}>
      <Loaded query={companion} part="Its status">
        {pairing => <PairingControls {...pairing} />}
      </Loaded>
    </Card>
  );
}
