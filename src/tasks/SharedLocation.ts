import type {Cancel} from '@stridekin/core/clock';
import type {Fix} from '@stridekin/core/track/types';
import type {Sensor} from '../device/sensors';

interface Watcher {
  onFix(fix: Fix): void;
  onUnavailable?(): void;
}

/** One location watch for all who need it, until the last of them lets go. */
export class SharedLocation implements Sensor<Fix> {
  /** The newest fix since the app started, however old. */
  lastFix: Fix | null = null;
  private readonly watchers = new Set<Watcher>();
  private stopSensor?: Cancel;
  private hasFailed = false;

  constructor(private readonly sensor: Sensor<Fix>) {}

  watch(onFix: (fix: Fix) => void, onUnavailable?: () => void): Cancel {
    const watcher = {onFix, onUnavailable};
    this.watchers.add(watcher);
    // A watch that failed for want of permission does not revive by itself.
    if (this.watchers.size === 1 || this.hasFailed) {
      this.restart();
    }
    return () => {
      if (this.watchers.delete(watcher) && this.watchers.size === 0) {
        this.stop();
      }
    };
  }

  private restart(): void {
    this.stop();
    this.stopSensor = this.sensor.watch(
      fix => {
        this.hasFailed = false;
        if (fix.t >= (this.lastFix?.t ?? 0)) {
          this.lastFix = fix;
        }
        this.watchers.forEach(watcher => watcher.onFix(fix));
      },
      () => {
        this.hasFailed = true;
        this.watchers.forEach(watcher => watcher.onUnavailable?.());
      },
    );
  }

  private stop(): void {
    this.stopSensor?.();
    this.stopSensor = undefined;
    this.hasFailed = false;
  }
}
