import type {BackgroundNotice, BackgroundService} from '../device/background';
import type {Permissions} from '../device/permissions';
import {Observable} from './Observable';

/** One background service for recording, live sharing and SOS retries. */
export class SharedBackground {
  /** True while the system refuses: work then goes on only with the app open. */
  readonly isRefused = new Observable(false);
  private readonly holds = new Map<string, BackgroundNotice>();
  private lastChange = Promise.resolve();

  constructor(
    private readonly service: BackgroundService,
    private readonly permissions: Permissions,
  ) {}

  /** Holding again under the same name replaces that holder's notice. */
  hold(holder: string, notice: BackgroundNotice): Promise<void> {
    this.holds.set(holder, notice);
    return this.queueChange();
  }

  release(holder: string): Promise<void> {
    return this.holds.delete(holder) ? this.queueChange() : this.lastChange;
  }

  private queueChange(): Promise<void> {
    this.lastChange = this.lastChange
      .then(() => this.applyHolds())
      .then(
        () => this.isRefused.set(false),
        () => this.isRefused.set(true),
      );
    return this.lastChange;
  }

  private async applyHolds(): Promise<void> {
    const notices = [...this.holds.values()];
    if (notices.length === 0) {
      return this.service.stop();
    }
    const location = await this.permissions.check('location');
    const mayLocate = location === 'granted' || location === 'approximate';
    return this.service.run({
      title: notices.map(notice => notice.title).join(' · '),
      text: notices.map(notice => notice.text).join(' '),
      usesLocation: mayLocate && notices.some(notice => notice.usesLocation),
    });
  }
}
