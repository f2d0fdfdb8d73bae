import {
  clientFrameSchema,
  readFrame,
  type ClientFrame,
} from '@stridekin/core/api/socket';
import type {Clock} from '@stridekin/core/clock';
import type {FastifyBaseLogger} from 'fastify';
import {DatabaseError} from 'pg';
import {z} from 'zod';
import type {Database} from '../../db/database';
import {HttpError} from '../../http/errors';
import {findCaller} from '../auth/accessTokens';
import {batched} from './batched';
import type {Connection, Sender} from './Connection';
import {frameAnswerer, type FrameAnswerer} from './frameAnswerer';
import type {Hub} from './Hub';
import {welcome, type Arrival} from './welcome';

/** After a database restart, the pool may hand out dead connections first. */
const TRIES = 3;

const SERVER_ERROR = {
  code: 'server_error',
  message: 'Something went wrong on our side. Send the frame again.',
};

/** A frame may overtake the news that its session has ended. */
const isSessionGone = (error: unknown) =>
  error instanceof DatabaseError &&
  !!error.constraint?.endsWith('_token_id_fkey');

async function withRetries<Result>(work: () => Promise<Result>) {
  for (let tries = 1; ; tries++) {
    try {
      return await work();
    } catch (error) {
      if (error instanceof HttpError || tries === TRIES) {
        throw error;
      }
    }
  }
}

/** Signs a socket in by its first frame, and answers the ones that follow. */
export class FrameReader {
  private readonly answerFrame: FrameAnswerer;
  private readonly welcome: (arrival: Arrival) => Promise<void>;

  constructor(
    private readonly db: Database,
    private readonly hub: Hub,
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger,
  ) {
    this.answerFrame = frameAnswerer(db);
    // After a deploy, every phone comes back at once.
    this.welcome = batched(arrivals => welcome(db, hub, arrivals, clock.now()));
  }

  async read(connection: Connection, text: string): Promise<void> {
    if (connection.isSignedOut) {
      return;
    }
    const {data: frame, error} = readFrame(clientFrameSchema, text);
    if (!connection.sender) {
      await this.signIn(connection, frame).catch(err => {
        this.log.error({err}, 'socket could not be signed in');
        connection.askToReconnect();
      });
    } else if (frame) {
      await this.answer(connection, connection.sender, frame);
    } else {
      const message = z.prettifyError(error);
      connection.send({type: 'error', code: 'invalid_frame', message});
    }
  }

  private async signIn(connection: Connection, frame?: ClientFrame) {
    const {db, hub, clock} = this;
    const caller =
      frame?.type === 'auth' &&
      (await withRetries(() =>
        findCaller(db, frame.sessionToken, clock.now()),
      ));
    if (!caller || caller.tokenKind !== 'app') {
      return connection.signOut();
    }
    const {user, tokenId} = caller;
    // Even if the socket has closed since: an SOS may be next in its queue.
    connection.sender = {userId: user.id, tokenId};
    if (connection.isOpen) {
      hub.join(connection, connection.sender);
      connection.send({type: 'ready', now: clock.now()});
      await this.welcome({connection, user});
    }
  }

  private async answer(
    connection: Connection,
    sender: Sender,
    frame: ClientFrame,
  ) {
    try {
      const answer = await withRetries(() =>
        this.answerFrame(sender, frame, this.clock.now()),
      );
      if (answer) {
        connection.send(answer);
      }
    } catch (err) {
      if (isSessionGone(err)) {
        return connection.signOut();
      }
      const {code, message} = err instanceof HttpError ? err : SERVER_ERROR;
      if (code === SERVER_ERROR.code) {
        this.log.error({err, frame: frame.type}, 'frame failed');
      }
      connection.send({type: 'error', code, message});
    }
    // If it could not be stored, the next sweep asks for it again.
    if (frame.type === 'inbox:ack') {
      connection.awaitingAck?.delete(frame.id);
    }
  }
}
