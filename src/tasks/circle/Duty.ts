import {POSITION_INTERVAL_MS} from '@stridekin/core/circle/limits';
import {isRealFix} from '@stridekin/core/circle/position';
import type {Cancel} from '@stridekin/core/clock';
import type {Fix} from '@stridekin/core/track/types';
import type {BackgroundNotice} from '../../device/background';
import type {Session} from '../Session';

interface Routine {
  name: string;
  everyMs: number;
  onTick(): void;
  /** Without it, the first fix brings a tick forward. */
  onFix?(fix: Fix): void;
}

/** A routine that goes on with the screen locked, for as long as it has a notice. */
export class Duty {
  /** Never one from long before the routine began, which could give away a home. */
  newestFix: Fix | null = null;
  private notice: BackgroundNotice | null = null;
  private stops: Cancel[] = [];

  constructor(
    private readonly session: Session,
    private readonly routine: Routine,
  ) {}

  set(notice: BackgroundNotice | null): void {
    if (notice === this.notice) {
      return;
    }
    const {background, device, location} = this.session;
    const {name, everyMs, onTick} = this.routine;
    const earlier = this.stops;
    this.notice = notice;
    this.newestFix = recentFix(this.session);
    this.stops = notice ? [device.clock.every(everyMs, onTick)] : [];
    if (notice?.usesLocation) {
      this.stops.push(location.watch(fix => this.takeFix(fix)));
    }
    // Only now, so that the receiver is not switched off in between.
    earlier.forEach(stop => stop());
    if (notice) {
      background.hold(name, notice);
    } else {
      background.release(name);
    }
  }

  private takeFix(fix: Fix): void {
    if (!isRealFix(fix)) {
      return;
    }
    const {onFix, onTick} = this.routine;
    const isFirst = this.newestFix === null;
    this.newestFix = fix;
    if (onFix) {
      onFix(fix);
    } else if (isFirst) {
      onTick();
    }
  }
}

/** The newest fix that any watcher has had, unless it is older than this. */
export function recentFix(
  {location: {lastFix}, device}: Session,
  oldestMs = POSITION_INTERVAL_MS,
): Fix | null {
  const isRecent = lastFix && device.clock.now() - lastFix.t <= oldestMs;
  return isRecent && isRealFix(lastFix) ? lastFix : null;
}
