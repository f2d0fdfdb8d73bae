import {clientFrameSchema} from '@stridekin/core/api/socket';
import {positionIn} from '@stridekin/core/circle/position';
import {isoAt} from '@stridekin/core/clock';

/**
 * Stands in for the server's socket. A session token is its holder's name, and
 * everyone is in everyone else's circle.
 */
export class MemorySocketServer {
  /** Every frame that arrived, with who sent it and when. */
  received = [];
  attempts = [];
  /** Frames vanish and nothing closes, as when a phone loses its signal. */
  isSilent = false;
  isDown = false;
  peers = new Set();
  clock;

  constructor(clock) {
    this.clock = clock;
  }

  openSocket = (_url, listener) => {
    const peer = {listener, name: null};
    this.attempts.push(this.clock.now());
    this.peers.add(peer);
    queueMicrotask(() => (this.isDown ? this.drop(peer) : listener.onOpen()));
    return {
      send: text => this.take(peer, clientFrameSchema.parse(JSON.parse(text))),
      close: () => this.peers.delete(peer),
    };
  };

  all = type => this.received.filter(frame => frame.type === type);

  goDown(code = 1006) {
    this.isDown = true;
    this.peers.forEach(peer => this.drop(peer, code));
  }

  broadcast(frame, sender?) {
    [...this.peers]
      .filter(peer => peer.name && peer !== sender)
      .forEach(peer => this.deliver(peer, frame));
  }

  drop(peer, code = 1006) {
    if (this.peers.delete(peer)) {
      peer.listener.onClose(code);
    }
  }

  deliver(peer, frame) {
    const text = JSON.stringify(frame);
    queueMicrotask(() => this.peers.has(peer) && peer.listener.onMessage(text));
  }

  take(peer, frame) {
    if (this.isSilent || !this.peers.has(peer)) {
      return;
    }
    peer.name ??= frame.sessionToken;
    const now = this.clock.now();
    this.received.push({...frame, from: peer.name, receivedAt: now});
    const answer = answerTo(frame, now);
    const echo = echoOf(frame, peer.name, now);
    if (answer) {
      this.deliver(peer, answer);
    }
    if (echo) {
      this.broadcast(echo, peer);
    }
  }
}

function answerTo({type, id, shareId, revision = 0}, now) {
  return {
    auth: {type: 'ready', now},
    ping: {type: 'pong', now},
    'sos:send': {type: 'sos:ack', id, cancelled: false},
    'sos:cancel': {type: 'sos:ack', id, cancelled: true},
    'live:start': {type: 'live:ack', shareId, active: true},
    'live:stop': {type: 'live:ack', shareId, active: false},
    'timer:set': {type: 'timer:ack', id, revision, state: 'running'},
    'timer:cancel': {type: 'timer:ack', id, revision, state: 'cancelled'},
  }[type];
}

function echoOf(frame, name, now) {
  const position = positionIn(frame, now);
  return {
    'live:position': {
      type: 'live:position',
      ...position,
      userId: name,
      activity: frame.activity ?? null,
    },
    'sos:send': {
      type: 'sos:alert',
      id: frame.id,
      itemId: frame.id,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      position,
      cause: 'sos',
      athlete: {id: name, name},
      raisedAt: isoAt(now),
    },
  }[frame.type];
}
