import type {WebSocket} from '@fastify/websocket';
import {SOCKET_PATH} from '@stridekin/core/api/socket';
import {SECOND_MS} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {Connection} from './Connection';
import {FrameReader} from './FrameReader';
import {Hub} from './Hub';
import {SignalListener} from './SignalListener';
import {Sweep} from './Sweep';

const SIGN_IN_WITHIN_MS = 10 * SECOND_MS;
/** Past this many waiting frames, a socket is not read until they are done. */
const LONGEST_BACKLOG = 16;

export default async function socketRoutes(app: FastifyInstance) {
  const {db, log, settings} = app;
  const {clock} = app.services;
  const report = (err: unknown) => log.error({err}, 'delivery failed');

  const hub = new Hub(db);
  const reader = new FrameReader(db, hub, clock, log);
  const listener = new SignalListener(
    settings.databaseUrl,
    {
      onSignal: signal => hub.relay(signal).catch(report),
      onListening() {
        sweep.holdTimers();
        hub.sendUnacknowledged().catch(report);
      },
    },
    log,
  );
  const sweep = new Sweep({db, hub, listener, clock, log});
  const underWay = new Set<Promise<void>>();

  function serve(socket: WebSocket) {
    const connection = new Connection(socket);
    let turn: Promise<void> | undefined;
    let backlog = 0;

    const cancelDeadline = clock.after(SIGN_IN_WITHIN_MS, () => {
      if (!turn) {
        connection.askToReconnect();
      }
    });

    socket.on('message', async data => {
      if (++backlog > LONGEST_BACKLOG) {
        socket.pause();
      }
      const read = () => reader.read(connection, data.toString());
      const reading = (turn = turn ? turn.then(read) : read());
      underWay.add(reading);
      await reading;
      underWay.delete(reading);
      if (--backlog === 0) {
        socket.resume();
      }
    });
    socket.on('pong', () => connection.noteAnswer());
    socket.on('close', () => {
      cancelDeadline();
      hub.leave(connection);
    });
  }

  app.get(SOCKET_PATH, {websocket: true}, serve);

  app.addHook('onListen', async () => sweep.start());
  app.addHook('onClose', async () => {
    await sweep.stop();
    await Promise.all(underWay);
    await hub.recordDepartures().catch(report);
    await listener.stop();
  });
}
