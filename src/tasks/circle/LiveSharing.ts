import type {ServerFrame, ServerFrameOf} from '@stridekin/core/api/socket';
import {
  LONGEST_SHARE_MS,
  POSITION_INTERVAL_MS,
} from '@stridekin/core/circle/limits';
import {reportFix} from '@stridekin/core/circle/position';
import type {Fix} from '@stridekin/core/track/types';
import {usesGps, type Activity} from '@stridekin/core/workout/activity';
import type {BackgroundNotice} from '../../device/background';
import {newId} from '../newId';
import {Observable} from '../Observable';
import type {Session} from '../Session';
import {KeptState} from '../storage/KeptState';
import type {CircleSocket} from './CircleSocket';
import {without, type CircleTask} from './CircleTask';
import {Duty} from './Duty';

export interface RunningWorkout {
  id: string;
  activity: Activity;
}

interface SharingState {
  share: {id: string; startedAt: number; endsWithWorkout: boolean} | null;
  /** Shares whose end the server has not confirmed. */
  stopping: string[];
  /** Kept so that a restart does not undo switching off mid-workout. */
  workout: RunningWorkout | null;
}

const SHARING: BackgroundNotice = {
  title: 'Sharing your location',
  text: 'Your circle can see where you are.',
  usesLocation: true,
};

export class LiveSharing implements CircleTask {
  readonly state: KeptState<SharingState>;
  /** The fix that this share last reported. */
  readonly reportedFix = new Observable<Fix | null>(null);
  /** Shares known to be over, which an older read may still list as running. */
  readonly endedIds = new Observable<string[]>([]);
  private shareDuringWorkouts = false;
  private readonly duty: Duty;

  constructor(
    private readonly session: Session,
    private readonly socket: CircleSocket,
  ) {
    const initial = {share: null, stopping: [], workout: null};
    this.state = new KeptState<SharingState>(session.shelf, 'sharing', initial);
    this.duty = new Duty(session, {
      name: 'sharing',
      everyMs: POSITION_INTERVAL_MS,
      onTick: () => this.report(),
    });
    this.state.subscribe(({share}) => this.duty.set(share && SHARING));
  }

  async load(): Promise<void> {
    await this.state.load();
    this.report();
  }

  start({endsWithWorkout = false} = {}): void {
    if (!this.state.get().share) {
      this.state.change({
        share: {id: newId(), startedAt: this.now(), endsWithWorkout},
      });
      this.transmit();
      this.socket.hurry();
    }
  }

  /** Stops this phone's share, or one that another phone started. */
  stop(shareId = this.state.get().share?.id): void {
    if (shareId) {
      const stopping = [
        ...without(this.state.get().stopping, shareId),
        shareId,
      ];
      this.state.change({share: null, stopping});
      this.transmit();
      this.socket.hurry();
    }
  }

  setShareDuringWorkouts(isOn: boolean): void {
    this.shareDuringWorkouts = isOn;
    if (!isOn) {
      this.stopWorkoutShare();
    }
  }

  changeWorkout(workout: RunningWorkout | null): void {
    this.state.change({workout});
    this.stopWorkoutShare();
    this.report();
    if (workout && this.shareDuringWorkouts && usesGps(workout.activity)) {
      this.start({endsWithWorkout: true});
    }
  }

  receive(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.transmit();
    } else if (frame.type === 'live:ack' && !frame.active) {
      this.confirmEnd(frame);
    }
  }

  suspend = () => this.duty.set(null);

  private now = () => this.session.device.clock.now();

  private stopWorkoutShare(): void {
    if (this.state.get().share?.endsWithWorkout) {
      this.stop();
    }
  }

  private confirmEnd({shareId}: ServerFrameOf<'live:ack'>): void {
    this.endedIds.set([...this.endedIds.get(), shareId]);
    const {share, stopping} = this.state.get();
    this.state.change({
      share: share?.id === shareId ? null : share,
      stopping: without(stopping, shareId),
    });
  }

  private transmit(): void {
    const {share, stopping} = this.state.get();
    stopping.forEach(shareId => this.socket.send({type: 'live:stop', shareId}));
    if (share) {
      this.socket.send({type: 'live:start', shareId: share.id});
      this.report();
    }
  }

  private report(): void {
    const {share, workout} = this.state.get();
    if (share && this.now() - share.startedAt >= LONGEST_SHARE_MS) {
      return this.stop();
    }
    const fix = this.duty.newestFix;
    this.reportedFix.set(fix);
    if (share && fix) {
      this.socket.send({
        type: 'live:position',
        shareId: share.id,
        activity: workout?.activity,
        sentAt: this.now(),
        ...reportFix(fix),
      });
    }
  }
}
