import {getAlert, listOpenAlerts} from '@stridekin/core/api/alerts';
import {
  getCircle,
  getLiveView,
  type LiveView,
} from '@stridekin/core/api/circle';
import {
  countUnread,
  listCircleMessages,
  listInbox,
} from '@stridekin/core/api/inbox';
import type {ServerFrame, ServerFrameOf} from '@stridekin/core/api/socket';
import {newerPosition} from '@stridekin/core/circle/position';
import type {Snapshot} from '../../api/snapshots';
import type {Session} from '../Session';

const INBOX = [listInbox, countUnread, listCircleMessages];
const READS = {
  alerts: [listOpenAlerts, getAlert],
  circle: [getCircle, getLiveView, ...INBOX],
};

function showPosition(
  {queries}: Session,
  frame: ServerFrameOf<'live:position'>,
) {
  const key = [getLiveView.path, {params: {id: frame.userId}}];
  queries.setQueryData<Snapshot<LiveView>>(key, snapshot => {
    if (!snapshot?.value) {
      return undefined;
    }
    const {athlete, position} = snapshot.value;
    return {
      ...snapshot,
      value: {
        athlete,
        sharing: true,
        activity: frame.activity,
        position: newerPosition(position, frame),
      },
    };
  });
}

/** Brings what the screens have read in line with a frame. */
export function updateReads(session: Session, frame: ServerFrame): unknown {
  switch (frame.type) {
    case 'live:position':
      return showPosition(session, frame);
    case 'changed':
      // A closed Live View must not reopen on a position since withdrawn.
      session.queries.removeQueries({
        queryKey: [getLiveView.path],
        type: 'inactive',
      });
      return session.refresh(...READS[frame.topic]);
    case 'ready':
      return session.refresh(...READS.alerts, ...READS.circle);
    case 'sos:alert':
      return session.refresh(...READS.alerts, ...INBOX);
    case 'inbox:item':
      return session.refresh(
        ...INBOX,
        ...READS[frame.item.alertId ? 'alerts' : 'circle'],
      );
    case 'sos:ack':
      return session.refresh(...READS.alerts);
  }
}
