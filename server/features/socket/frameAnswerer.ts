import type {ClientFrame, ServerFrame} from '@stridekin/core/api/socket';
import type {Database} from '../../db/database';
import {cancelSos, sendSos} from '../alerts/alerts';
import {cancelTimer, setTimer} from '../alerts/backByTimers';
import {acknowledge} from '../inbox/deliveries';
import {positionRelay} from '../live/positions';
import {startShare, stopShare} from '../live/shares';
import type {Sender} from './Connection';

export type FrameAnswerer = (
  sender: Sender,
  frame: ClientFrame,
  now: number,
) => Promise<ServerFrame | void>;

/** Acts on a signed-in socket's frames. Every frame is safe to repeat. */
export function frameAnswerer(db: Database): FrameAnswerer {
  const relayPosition = positionRelay(db);
  return async (sender, frame, now) => {
    switch (frame.type) {
      case 'auth':
        return {type: 'ready', now};
      case 'ping':
        return {type: 'pong', now};
      case 'inbox:ack':
        return acknowledge(db, sender.userId, frame.id, now);
      case 'sos:send':
        return sendSos(db, sender.userId, frame, now);
      case 'sos:cancel':
        return cancelSos(db, sender.userId, frame.id, now);
      case 'live:start':
        return startShare(db, sender, frame.shareId, now);
      case 'live:stop':
        return stopShare(db, sender, frame.shareId, now);
      case 'live:position':
        return relayPosition(sender, frame, now);
      case 'timer:set':
        return setTimer(db, sender, frame, now);
      case 'timer:cancel':
        return cancelTimer(db, sender, frame.id, now);
    }
  };
}
