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
  onFix?(fix: Fix): void;
}

/** A routine that goes on with the screen locked, for as long as it has a notice. */
export class Duty {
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
    if (isRealFix(fix)) {
      this.routine.onFix?.(fix);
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
