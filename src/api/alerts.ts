import {
  answerAlert,
  getAlert,
  listOpenAlerts,
  type Alert,
} from '@stridekin/core/api/alerts';
import {SECOND_MS} from '@stridekin/core/clock';
import {useSession} from '../contexts/SessionContext';
import {useObservable} from '../hooks/useObservable';
import {isWriteTo, stateOf} from '../tasks/outbox/writes';
import {useServerQuery} from './useServerQuery';

// The socket announces changes; this catches an announcement that was missed.
const POLL_MS = 5 * SECOND_MS;

// Alerts hold other people's positions, so they are never stored.
export const useOpenAlerts = () =>
  useServerQuery(listOpenAlerts, {}, {persist: false}).data?.items;

export const useAlertReport = (
  id: string,
  {enabled = true, poll = true} = {},
) =>
  useServerQuery(
    getAlert,
    {params: {id}},
    {persist: false, enabled, pollMs: poll ? POLL_MS : undefined},
  );

export function useAlertAnswer({id, athlete}: Alert) {
  const {outbox} = useSession();
  const offer = useObservable(outbox.writes).find(
    write =>
      isWriteTo(write, answerAlert) &&
      write.request.params.id === id &&
      write.request.body.responding,
  );
  return {
    /** How far this phone's "I'm on it" has got. */
    offerState: offer && stateOf(offer),
    answer: (responding: boolean) =>
      outbox.add(
        answerAlert,
        {params: {id}, body: {responding}},
        {entity: `alert:${id}`, label: `Answer to ${athlete.name}'s alert`},
      ),
  };
}
