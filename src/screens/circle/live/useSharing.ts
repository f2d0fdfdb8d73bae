import {STALE_AFTER_MS} from '@stridekin/core/circle/limits';
import {audienceInWords} from '@stridekin/core/circle/wording';
import {useCircle} from '../../../api/circle';
import {useCircleTasks, useIsConnected} from '../../../contexts/CircleContext';
import {useSession} from '../../../contexts/SessionContext';
import {useObservable} from '../../../hooks/useObservable';
import {useNow} from '../../../hooks/useTime';

/** Whether the circle can see the athlete, and what stands in the way. */
export function useSharing() {
  const {sharing} = useCircleTasks();
  const {share, stopping} = useObservable(sharing.state);
  const endedIds = useObservable(sharing.endedIds);
  const fix = useObservable(sharing.reportedFix);
  const circle = useCircle().data;
  const isConnected = useIsConnected();
  const isBackgroundRefused = useObservable(useSession().background.isRefused);
  const now = useNow();

  const onServer = circle?.shareId;
  const isElsewhere =
    onServer && ![...stopping, ...endedIds].includes(onServer);
  const shareId = share?.id ?? (isElsewhere ? onServer : undefined);

  function findHitch() {
    if (!share) {
      return 'from another device';
    }
    if (!isConnected) {
      return 'no connection';
    }
    if (!fix || now - fix.t > STALE_AFTER_MS) {
      return 'waiting for GPS';
    }
    return isBackgroundRefused ? 'only while the app is open' : null;
  }

  return {
    shareId,
    isStopping: !shareId && stopping.length > 0,
    hitch: shareId ? findHitch() : null,
    memberCount: circle?.members.length,
    audience: audienceInWords(circle?.members.map(member => member.name)),
  };
}
