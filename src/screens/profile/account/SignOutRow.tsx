import {signOut} from '@stridekin/core/api/auth';
import {capitalise, listInWords, plural} from '@stridekin/core/text';
import {useSyncState} from '../../../api/useSyncState';
import {ListRow} from '../../../components/ListRow';
import {useAccount} from '../../../contexts/AccountContext';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useDevice} from '../../../contexts/DeviceContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useSession} from '../../../contexts/SessionContext';
import type {CircleTasks} from '../../../tasks/circle/CircleTasks';
import {Failure} from '../../../tasks/Failure';
import {useUnfinished} from './useUnfinished';

const LABELS_SHOWN = 3;

function describeUnsynced(writes: {label: string}[]): string {
  const labels = [...new Set(writes.map(write => write.label))];
  const more = labels.length > LABELS_SHOWN ? ['more'] : [];
  const named = listInWords([...labels.slice(0, LABELS_SHOWN), ...more]);
  const changes = plural(writes.length, 'unsynced change');
  return `${changes} (${named}) will wait on this phone until you sign in here again.`;
}

/** What the server keeps up for this phone until it hears of the sign-out. */
function runningOnServer({sharing, backBy}: CircleTasks): string {
  const {share, stopping} = sharing.state.get();
  const {timer, cancelling} = backBy.state.get();
  return listInWords([
    ...(share || stopping.length > 0 ? ['your live sharing'] : []),
    ...(timer || cancelling.length > 0 ? ['your back-by timer'] : []),
  ]);
}

export function SignOutRow() {
  const account = useAccount();
  const session = useSession();
  const circle = useCircleTasks();
  const {notifications} = useDevice();
  const {confirm} = useDialogs();
  const {waiting, parked} = useSyncState();
  const showUnfinished = useUnfinished();

  function ask(running: string) {
    const unsynced = [...waiting, ...parked];
    const consequences = [
      unsynced.length > 0 && describeUnsynced(unsynced),
      running && `${capitalise(running)} will end.`,
      'This phone will get no reminders, and no alerts from your circle.',
    ];
    return confirm({
      title: 'Sign out?',
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Sign out',
    });
  }

  async function leave() {
    const running = runningOnServer(circle);
    if (showUnfinished() || !(await ask(running))) {
      return;
    }
    if (running) {
      await session.api.call(signOut, {}).catch(() => {
        throw new Failure(
          `Ending ${running} needs a connection, so you are still signed in.`,
        );
      });
    }
    await account.signOut();
    await notifications.cancelAll();
  }

  return <ListRow icon="sign-out-alt" title="Sign out" onPress={leave} />;
}
