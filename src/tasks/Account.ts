import type {User} from '@stridekin/core/api/account';
import {requestLink, signOut, verifyLink} from '@stridekin/core/api/auth';
import type {RequestOf} from '@stridekin/core/api/endpoint';
import {checkDeletion} from '@stridekin/core/api/personalData';
import {SECOND_MS} from '@stridekin/core/clock';
import {ApiClient} from '../api/ApiClient';
import {Observable} from './Observable';
import type {SessionDevice} from './Session';
import {SessionKeeper, type KeptSession} from './SessionKeeper';
import {Shelf} from './storage/Shelf';

const EMAIL_KEY = 'signInEmail';
const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

export type SignedIn = KeptSession<User>;

/** Who is signed in on this phone. */
export class Account {
  readonly signedIn: Observable<SignedIn | null>;
  /** Where the last link went, so that an expired one can be sent again. */
  readonly email = new Observable('');
  private readonly keeper: SessionKeeper<User>;
  private readonly shelf: Shelf;
  private readonly publicApi: ApiClient;

  constructor(device: SessionDevice) {
    this.keeper = new SessionKeeper(device, (user, token) => {
      this.email.set(user.email);
      Promise.allSettled([this.wipeIfDeleted(user, token)]);
    });
    this.signedIn = this.keeper.current;
    this.shelf = new Shelf(device.storage);
    this.publicApi = new ApiClient(device);
  }

  async restore(): Promise<void> {
    await this.keeper.restore();
    const email = await this.shelf.read<string>(EMAIL_KEY);
    this.email.set(email ?? this.signedIn.get()?.user.email ?? '');
  }

  async sendLink(email: string): Promise<void> {
    await this.publicApi.call(requestLink, {body: {email}});
    this.email.set(email);
    await this.shelf.write(EMAIL_KEY, email);
  }

  async signIn(proof: RequestOf<typeof verifyLink>['body']): Promise<void> {
    const {sessionToken, user} = await this.publicApi.call(verifyLink, {
      body: proof,
    });
    const earlier = this.signedIn.get()?.user;
    if (earlier?.email === user.email && earlier.id !== user.id) {
      // That account was deleted, and this phone missed the news.
      await this.wipe();
    }
    await this.keeper.admit(user, sessionToken);
  }

  remember(user: User): Promise<void> {
    return this.keeper.remember(user);
  }

  /** Works offline too. Unsent writes wait for this user's next sign-in. */
  async signOut(): Promise<void> {
    const api = this.signedIn.get()?.session.api;
    const options = {timeoutMs: SIGN_OUT_TIMEOUT_MS};
    await Promise.allSettled([api?.call(signOut, {}, options)]);
    await this.forgetUser();
  }

  /** Removes all that the signed-in user has on this device. */
  async wipe(): Promise<void> {
    const session = this.signedIn.get()?.session;
    await this.forgetUser();
    if (session) {
      const {outbox, shelf} = session;
      await Promise.all(outbox.writes.get().map(each => outbox.discard(each)));
      await shelf.clear();
      await session.device.notifications?.cancelAll();
    }
  }

  /** The account may have been deleted on the web or on another phone. */
  private async wipeIfDeleted(user: User, sessionToken: string) {
    const {deleted} = await this.publicApi.call(checkDeletion, {
      body: {sessionToken},
    });
    if (deleted && this.signedIn.get()?.user.id === user.id) {
      await this.wipe();
    }
  }

  private async forgetUser(): Promise<void> {
    this.email.set('');
    await Promise.all([this.keeper.forget(), this.shelf.remove(EMAIL_KEY)]);
  }
}
