import type {SportsWatchLink} from '@stridekin/core/api/imports';
import {formatAge, formatMoment} from '@stridekin/core/dateText';
import {useState} from 'react';
import {useLinkChanges, useSportsWatchLink, WATCHING} from '../../api/imports';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Inline} from '../../components/Inline';
import {Loaded} from '../../components/Loaded';
import {Pill} from '../../components/Pill';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDialogs} from '../../contexts/DialogContext';
import {useNow} from '../../hooks/useTime';
import {NewKey, type IssuedKey} from './NewKey';
import {ReconnectBanner} from './ReconnectBanner';

const PILLS = {
  linked: {label: 'Linked', color: 'paleGreen'},
  expired: {label: 'Expired', color: 'paleAmber'},
  unlinked: {label: 'Not linked', color: 'track'},
} as const;

function LinkDates({lastSyncAt, expiresAt}: SportsWatchLink) {
  const now = useNow();
  const {timeZone} = useAthlete();
  const lastDay =
    expiresAt && formatMoment(Date.parse(expiresAt), timeZone, 'withYear');
  return (
    <AppText variant="caption">
      {lastSyncAt
        ? `Last sync ${formatAge(now - Date.parse(lastSyncAt))}.`
        : 'Waiting for the first workout.'}{' '}
      The key works until {lastDay}.
    </AppText>
  );
}

function LinkControls({link}: {link: SportsWatchLink}) {
  const changes = useLinkChanges();
  const {confirm} = useDialogs();
  const [issued, setIssued] = useState<IssuedKey>();

  const issueKey = async () => setIssued(await changes.link());

  async function replaceKey() {
    const isSure = await confirm({
      title: 'Replace your key?',
      message: 'The present key stops working at once.',
      confirmLabel: 'Replace key',
    });
    if (isSure) {
      await issueKey();
    }
  }

  async function unlink() {
    const isSure = await confirm({
      title: 'Unlink your sports watch?',
      message: 'Its key stops working. The workouts that it sent stay here.',
      confirmLabel: 'Unlink',
      destructive: true,
    });
    if (isSure) {
      await changes.unlink();
    }
  }

  if (link.status === 'unlinked') {
    return (
      <>
        <AppText variant="caption">
          Get a key for your watch's platform or a sync tool, and its workouts
          come in by themselves.
        </AppText>
        <Button label="Link a sports watch" icon="link" onPress={issueKey} />
      </>
    );
  }
  if (link.status === 'expired') {
    return (
      <>
        <ReconnectBanner onReconnect={issueKey} />
        <Button label="Unlink" kind="quiet" onPress={unlink} />
      </>
    );
  }
  if (issued) {
    return <NewKey issued={issued} onDone={() => setIssued(undefined)} />;
  }
  return (
    <>
      <LinkDates {...link} />
      <Inline>
        <Button label="New key" kind="outline" fill onPress={replaceKey} />
        <Button label="Unlink" kind="outline" fill onPress={unlink} />
      </Inline>
    </>
  );
}

export function SportsWatchCard() {
  const read = useSportsWatchLink(WATCHING);
  return (
    <Card
      title="Sports watch"
      aside={read.data && <Pill {...PILLS[read.data.status]} />}>
      <Loaded query={read} part="Its status">
        {link => <LinkControls link={link} />}
      </Loaded>
    </Card>
  );
}
