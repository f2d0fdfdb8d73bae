import {formatAge} from '@stridekin/core/dateText';
import {useSyncState} from '../../api/useSyncState';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Inline} from '../../components/Inline';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {Screen} from '../../components/Screen';
import {useDialogs} from '../../contexts/DialogContext';
import {useSession} from '../../contexts/SessionContext';
import {useNow} from '../../hooks/useTime';
import type {Write} from '../../tasks/outbox/writes';

function RefusedWrite({write}: {write: Write}) {
  const {outbox} = useSession();
  const {confirm} = useDialogs();

  async function discard() {
    const isSure = await confirm({
      title: 'Discard this change?',
      message: `“${write.label}” is only on this phone, and will be gone for good.`,
      confirmLabel: 'Discard change',
      destructive: true,
    });
    if (isSure) {
      await outbox.discard(write);
    }
  }

  return (
    <Card title={write.label} aside={<Pill label="Refused" color="paleRed" />}>
      <AppText variant="caption">{write.refusal}</AppText>
      <Inline>
        <Button label="Try again" fill onPress={() => outbox.retry(write)} />
        <Button label="Discard" kind="outline" fill onPress={discard} />
      </Inline>
    </Card>
  );
}

export function SyncScreen() {
  const {outbox} = useSession();
  const {isOnline, waiting, parked} = useSyncState();
  const now = useNow();
  return (
    <Screen title="Sync">
      {!isOnline && (
        <Banner
          icon="wifi"
          title="You are offline"
          message="Record and edit as usual. It is all kept on this phone, and syncs when the network is back."
        />
      )}
      {parked.map(write => (
        <RefusedWrite key={write.queuedAt} write={write} />
      ))}
      {waiting.map(write => (
        <ListRow
          key={write.queuedAt}
          icon="cloud-upload-alt"
          title={write.label}
          detail={`Saved on this phone ${formatAge(now - write.queuedAt)}`}
          trailing={<Pill label="Waiting" color="paleAmber" />}
        />
      ))}
      {waiting.length > 0 && isOnline && (
        <Button label="Sync now" onPress={outbox.sendNow} />
      )}
      {waiting.length + parked.length === 0 && (
        <EmptyState
          icon="check"
          title="Everything is synced"
          message="Your account has all that you have saved on this phone."
        />
      )}
    </Screen>
  );
}
