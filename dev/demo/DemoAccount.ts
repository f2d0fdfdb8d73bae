import {changeSettings, type User} from '@stridekin/core/api/account';
import {
  fillPath,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
  type RequestParts,
} from '@stridekin/core/api/endpoint';
import type {LocalDate} from '@stridekin/core/calendar';
import type {FastifyInstance, InjectOptions} from 'fastify';
import {findOrCreateUser} from '../../server/features/account/users';
import {issueToken} from '../../server/features/auth/accessTokens';
import type {DemoName} from './people';

export interface DemoAccount {
  user: User;
  token: string;
  /** Calls the real API as this person, and throws when it refuses. */
  call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    form?: FormData,
  ): Promise<ResponseOf<E>>;
}

export interface DemoWorld extends Record<DemoName, DemoAccount> {
  app: FastifyInstance;
  now: number;
  today: LocalDate;
  timeZone: string;
}

export async function createDemoAccount(
  app: FastifyInstance,
  person: Pick<User, 'email' | 'displayName' | 'units' | 'birthYear'>,
  timeZone: string,
): Promise<DemoAccount> {
  const {email, displayName, units, birthYear} = person;
  const now = app.services.clock.now();
  const {id} = await findOrCreateUser(app.db, email, now);
  const {token} = await issueToken(app.db, {userId: id, kind: 'app'}, now);

  async function call(
    {method, path}: Endpoint,
    {params, query, body}: RequestParts,
    form?: FormData,
  ) {
    const reply = await app.inject({
      method,
      url: fillPath(path, params),
      headers: {authorization: `Bearer ${token}`},
      query,
      payload: form ?? body,
    } as InjectOptions);
    if (reply.statusCode >= 400) {
      throw new Error(`${method} ${path} for ${email} failed: ${reply.body}`);
    }
    return reply.body ? reply.json() : undefined;
  }

  const body = {displayName, units, birthYear, timeZone, onboarded: true};
  return {user: await call(changeSettings, {body}), token, call};
}
