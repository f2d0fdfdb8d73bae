import type {Endpoint} from '@stridekin/core/api/endpoint';
import {MINUTE_MS, type Cancel} from '@stridekin/core/clock';
import type {QueryClient} from '@tanstack/react-query';
import {ApiClient} from '../api/ApiClient';
import {createQueryCache} from '../api/queryCache';
import type {Device, RecordingDevice} from '../device/Device';
import {Observable} from './Observable';
import {Outbox} from './outbox/Outbox';
import {SharedBackground} from './SharedBackground';
import {SharedLocation} from './SharedLocation';
import {KeptState} from './storage/KeptState';
import {Shelf} from './storage/Shelf';

export type SessionDevice = RecordingDevice &
  Partial<Pick<Device, 'files' | 'notifications'>>;

export interface Task {
  /** Lets go of its timers, sensors and background hold. */
  stop(): void;
}

// A backlog of writes should end in one round of reads, not one for each.
const REFRESH_DELAY_MS = 100;

/** One user's tasks and data on this device. It outlives an expired token. */
export class Session {
  /** Null from a 401 until the athlete has signed in again. */
  readonly token = new Observable<string | null>(null);
  readonly isOnline = new Observable(true);
  /** This user's part of the device's storage. */
  readonly shelf: Shelf;
  /** What the athlete has typed and not sent, by where they typed it. */
  readonly drafts: KeptState<Record<string, unknown>>;
  readonly api: ApiClient;
  readonly outbox: Outbox;
  readonly queries: QueryClient;
  readonly location: SharedLocation;
  readonly background: SharedBackground;
  private readonly cacheShelf: Shelf;
  private readonly stops: Cancel[];
  private readonly tasks = new Map<unknown, Task>();
  private cancelRefresh?: Cancel;

  constructor(
    readonly device: SessionDevice,
    readonly userId: string,
  ) {
    const {clock, files, permissions} = device;
    this.shelf = new Shelf(device.storage).within('users').within(userId);
    this.cacheShelf = this.shelf.within('cache');
    this.drafts = new KeptState(this.shelf, 'drafts', {});
    this.api = new ApiClient(device, this.token);
    this.location = new SharedLocation(device.location);
    this.background = new SharedBackground(device.background, permissions);
    this.outbox = new Outbox({
      shelf: this.shelf.within('outbox'),
      api: this.api,
      clock,
      files,
      onDelivered: () => this.refreshSoon(),
    });
    const {queries, removeExpired} = createQueryCache(this.cacheShelf);
    this.queries = queries;
    this.stops = [
      this.token.subscribe(token =>
        token ? this.catchUp() : this.outbox.pause(),
      ),
      this.isOnline.subscribe(isOnline => isOnline && this.catchUp()),
      device.network.onChange(this.isOnline.set),
      clock.after(MINUTE_MS, () => Promise.allSettled([removeExpired()])),
    ];
  }

  /**
   * The one task that `create` makes for this session. It outlives the screens,
   * which Android takes away when the app is swiped off during a recording.
   */
  task<Made extends Task>(create: (session: Session) => Made): Made {
    if (!this.tasks.has(create)) {
      this.tasks.set(create, create(this));
    }
    return this.tasks.get(create) as Made;
  }

  /** Reads these endpoints again, or all, wherever they are on screen. */
  async refresh(...endpoints: Endpoint[]): Promise<void> {
    const paths: unknown[] = endpoints.map(endpoint => endpoint.path);
    await this.queries.invalidateQueries({
      predicate: ({queryKey}) =>
        paths.length === 0 || paths.includes(queryKey[0]),
    });
  }

  /** Sends and reads at once, as after time offline or in the background. */
  catchUp = (): void => {
    if (this.token.get()) {
      this.outbox.resume();
      this.refresh();
    }
  };

  stop(): void {
    this.tasks.forEach(task => task.stop());
    this.stops.forEach(stop => stop());
    this.cancelRefresh?.();
    this.outbox.pause();
    this.queries.clear();
  }

  /** Stops, and drops the stored cache. Unsent writes stay on the device. */
  async close(): Promise<void> {
    this.stop();
    await this.cacheShelf.clear();
  }

  private refreshSoon(): void {
    this.cancelRefresh?.();
    this.cancelRefresh = this.device.clock.after(REFRESH_DELAY_MS, () =>
      this.refresh(),
    );
  }
}
