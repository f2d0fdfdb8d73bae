import {randomUUID} from 'node:crypto';
import {POSITION_INTERVAL_MS} from '@stridekin/core/circle/limits';
import {SECOND_MS, type Cancel} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {findOrCreateUser} from '../../server/features/account/users';
import {issueToken} from '../../server/features/auth/accessTokens';
import {positionRelay} from '../../server/features/live/positions';
import {parkLoop} from '../parkLoop';

const SPEED_MPS = 3;

export const LIVE_RUNNER = {
  displayName: 'Leo Moreno',
  email: 'leo@stridekin.test',
  units: 'km',
  birthYear: null,
} as const;

/** Keeps Leo running round the park, so that Live View has someone to show. */
export async function startLiveRunner({
  db,
  log,
  services,
}: FastifyInstance): Promise<Cancel> {
  const {clock} = services;
  const start = clock.now();
  const {id: userId} = await findOrCreateUser(db, LIVE_RUNNER.email, start);
  const {tokenId} = await issueToken(db, {userId, kind: 'app'}, start);
  const relay = positionRelay(db);
  const placeAt = parkLoop(5000);
  const share = {shareId: randomUUID(), activity: 'run'} as const;

  function sendPosition() {
    const at = clock.now();
    const {lat, lon} = placeAt((SPEED_MPS * (at - start)) / SECOND_MS);
    const frame = {type: 'live:position', ...share, lat, lon, at} as const;
    return relay({userId, tokenId}, frame, at).catch(err => log.warn({err}));
  }

  await sendPosition();
  const timer = setInterval(sendPosition, POSITION_INTERVAL_MS);
  return () => clearInterval(timer);
}
