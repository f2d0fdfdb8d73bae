import type {User} from '@stridekin/core/api/account';
import {requestLink, signOut, verifyLink} from '@stridekin/core/api/auth';
import type {RequestOf} from '@stridekin/core/api/endpoint';
import {SECOND_MS, type Cancel} from '@stridekin/core/clock';
import {ApiClient} from '../api/ApiClient';
import {Observable} from './Observable';
import {Session, type SessionDevice} from './Session';
import {upgradeStoredData} from './storage/format';
import {Shelf} from './storage/Shelf';

const USER_KEY = 'user';
const EMAIL_KEY = 'signInEmail';
const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

export interface SignedIn {
  session: Session;
  /** The user as last seen, so that the app opens without the network. */
  user: User;
}

/** Who is signed in on this device. */
export class Account {
  readonly signedIn = new Observable<SignedIn | null>(null);
  /** Where the last link went, so that an expired one can be sent again. */
  readonly email = new Observable('');
  private readonly shelf: Shelf;
  private readonly publicApi: ApiClient;
  private stopFollowingToken?: Cancel;

  constructor(private readonly device: SessionDevice) {
    this.shelf = new Shelf(device.storage);
    this.publicApi = new ApiClient(device);
  }

  async restore(): Promise<void> {
    await upgradeStoredData(this.shelf);
    const [user, email, token] = await Promise.all([
      this.shelf.read<User>(USER_KEY),
      this.shelf.read<string>(EMAIL_KEY),
      // A keychain that cannot be read means signing in again, and no more.
      this.device.tokenVault.read().catch(() => null),
    ]);
    this.email.set(email ?? user?.email ?? '');
    if (user) {
      await this.open(user, token);
    }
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
    // In this order, a kill never leaves one user's token with another's data.
    await this.device.tokenVault.clear();
    await this.shelf.write(USER_KEY, user);
    await this.device.tokenVault.write(sessionToken);
    const session = this.signedIn.get()?.session;
    if (session?.userId === user.id) {
      session.token.set(sessionToken);
    } else {
      await this.close();
      await this.open(user, sessionToken);
    }
  }

  async remember(user: User): Promise<void> {
    if (user.id === this.signedIn.get()?.session.userId) {
      await Promise.allSettled([this.shelf.write(USER_KEY, user)]);
    }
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
    }
  }

  private async forgetUser(): Promise<void> {
    this.email.set('');
    await this.device.tokenVault.clear();
    await Promise.all([
      this.close(),
      this.shelf.remove([USER_KEY, EMAIL_KEY]),
      this.device.files?.clearDownloads(),
    ]);
  }

  private async open(user: User, token: string | null): Promise<void> {
    const session = new Session(this.device, user.id);
    await session.outbox.load();
    session.token.set(token);
    this.stopFollowingToken = session.token.subscribe(current => {
      if (current === null) {
        this.email.set(user.email);
        Promise.allSettled([this.device.tokenVault.clear()]);
      }
    });
    this.signedIn.set({session, user});
  }

  private async close(): Promise<void> {
    const session = this.signedIn.get()?.session;
    this.stopFollowingToken?.();
    this.signedIn.set(null);
    await session?.close();
  }
}
