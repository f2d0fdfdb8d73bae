import {useSession} from '../../contexts/SessionContext';
import {useWearer} from '../../contexts/WearerContext';
import {Prompt} from './parts/Prompt';

/** Names the account before anything is recorded, in case a stranger typed the code. */
export function PairedFace({onDone}: {onDone(): void}) {
  const {token} = useSession();
  const {displayName} = useWearer();
  const account = displayName
    ? `${displayName}’s account`
    : 'an unnamed account';
  const dropToken = () => token.set(null);
  return (
    <Prompt
      title="Paired"
      message={`Workouts now go to ${account}.`}
      choices={[
        {label: 'Not me', icon: 'times', disc: 'white', onPress: dropToken},
        {label: 'OK', icon: 'check', disc: 'green', onPress: onDone},
      ]}
    />
  );
}
