import {plural} from '@stridekin/core/text';
import {useState} from 'react';
import {useSyncState} from '../../api/useSyncState';
import {useSession} from '../../contexts/SessionContext';
import {useWearer} from '../../contexts/WearerContext';
import type {Write} from '../../tasks/outbox/writes';
import {DISCARD, DiscardPrompt} from './parts/DiscardPrompt';
import {PillButton} from './parts/PillButton';
import {Prompt} from './parts/Prompt';

export function SyncButton({onPress}: {onPress(): void}) {
  const {waiting, parked, isOnline} = useSyncState();
  const unsent = waiting.length + parked.length;
  if (unsent === 0) {
    return (
      <PillButton label={isOnline ? 'Synced' : 'Offline'} onPress={onPress} />
    );
  }
  return (
    <PillButton
      label={`${unsent} to send`}
      color={parked.length > 0 ? 'paleRed' : 'paleAmber'}
      onPress={onPress}
    />
  );
}

function RefusedWorkout({write, onBack}: {write: Write; onBack(): void}) {
  const {outbox} = useSession();
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking) {
    return (
      <DiscardPrompt
        loss={write.label}
        onDiscard={() => outbox.discard(write)}
        onBack={() => setIsAsking(false)}
      />
    );
  }
  return (
    <Prompt
      title="Not accepted"
      message={`${write.label}: ${write.refusal}`}
      choices={[
        {...DISCARD, onPress: () => setIsAsking(true)},
        {label: 'Retry', icon: 'redo', onPress: () => outbox.retry(write)},
      ]}
      onBack={onBack}
    />
  );
}

/** Whose watch this is, and what it has not sent yet. */
export function SyncFace({onBack}: {onBack(): void}) {
  const session = useSession();
  const {displayName} = useWearer();
  const {waiting, parked, isOnline} = useSyncState();
  const [isAsking, setIsAsking] = useState(false);
  const [refused] = parked;

  if (refused) {
    return (
      <RefusedWorkout key={refused.queuedAt} write={refused} onBack={onBack} />
    );
  }
  if (isAsking) {
    const dropToken = () => session.token.set(null);
    return (
      <Prompt
        title="Pair again?"
        message="You get a new code. Unsent workouts stay for this account only."
        choices={[{label: 'Get a code', icon: 'link', onPress: dropToken}]}
        onBack={() => setIsAsking(false)}
      />
    );
  }
  const backlog =
    waiting.length > 0
      ? `${plural(waiting.length, 'workout')} to send.`
      : 'Every workout is sent.';
  return (
    <Prompt
      title={isOnline ? 'Online' : 'Offline'}
      message={`Paired with ${displayName || 'your account'}.\n${backlog}`}
      choices={[
        {label: 'Sync', icon: 'sync-alt', onPress: session.catchUp},
        {
          label: 'Pair',
          icon: 'link',
          disc: 'white',
          onPress: () => setIsAsking(true),
        },
      ]}
      onBack={onBack}
    />
  );
}
