import type {Cancel} from '@stridekin/core/clock';
import {Observable} from './Observable';
import {Session, type SessionDevice} from './Session';
import {upgradeStoredData} from './storage/format';
import {Shelf} from './storage/Shelf';

const USER_KEY = 'user';

export interface KeptSession<Person> {
  session: Session;
  /** The user as last seen, so that the app opens without the network. */
  user: Person;
}

/** Keeps one user's session and token on a phone or a watch, across launches. */
export class SessionKeeper<Person extends {id: string}> {
  readonly current = new Observable<KeptSession<Person> | null>(null);
  private readonly shelf: Shelf;
  private stopFollowingToken?: Cancel;

  constructor(
    private readonly device: SessionDevice,
    private readonly onTokenRefused?: (user: Person, token: string) => void,
  ) {
    this.shelf = new Shelf(device.storage);
  }

  async restore(): Promise<void> {
    await upgradeStoredData(this.shelf);
    const [user, token] = await Promise.all([
      this.shelf.read<Person>(USER_KEY),
      // A keychain that cannot be read means signing in again, and no more.
      this.device.tokenVault.read().catch(() => null),
    ]);
    if (user) {
      await this.open(user, token);
    }
  }

  async admit(user: Person, token: string): Promise<void> {
    // In this order, a kill never leaves one user's token with another's data.
    await this.device.tokenVault.clear();
    await this.shelf.write(USER_KEY, user);
    await this.device.tokenVault.write(token);
    const session = this.current.get()?.session;
    if (session?.userId === user.id) {
      session.token.set(token);
    } else {
      await this.close();
      await this.open(user, token);
    }
  }

  async remember(user: Person): Promise<void> {
    if (user.id === this.current.get()?.session.userId) {
      await Promise.allSettled([this.shelf.write(USER_KEY, user)]);
    }
  }

  /** Unsent writes stay on the device, for when this user is admitted again. */
  async forget(): Promise<void> {
    await this.device.tokenVault.clear();
    await Promise.all([
      this.close(),
      this.shelf.remove(USER_KEY),
      this.device.files?.clearDownloads(),
    ]);
  }

  private async open(user: Person, token: string | null): Promise<void> {
    const session = new Session(this.device, user.id);
    await Promise.all([session.outbox.load(), session.drafts.load()]);
    session.token.set(token);
    let previous = token;
    this.stopFollowingToken = session.token.subscribe(current => {
      if (previous !== null && current === null) {
        this.onTokenRefused?.(user, previous);
        Promise.allSettled([this.device.tokenVault.clear()]);
      }
      previous = current;
    });
    this.current.set({session, user});
  }

  private async close(): Promise<void> {
    const session = this.current.get()?.session;
    this.stopFollowingToken?.();
    this.current.set(null);
    await session?.close();
  }
}
