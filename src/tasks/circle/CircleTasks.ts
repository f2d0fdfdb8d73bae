import type {Settings} from '@stridekin/core/api/account';
import {
  readFrame,
  serverFrameSchema,
  type ServerFrame,
} from '@stridekin/core/api/socket';
import type {Cancel} from '@stridekin/core/clock';
import {workoutEntity} from '../../api/workoutWrites';
import type {Device} from '../../device/Device';
import {Observable} from '../Observable';
import type {Session, Task} from '../Session';
import {BackByTimer} from './BackByTimer';
import {CircleSocket} from './CircleSocket';
import type {CircleTask} from './CircleTask';
import {LiveSharing, type RunningWorkout} from './LiveSharing';
import {Notifier} from './Notifier';
import {SosSender} from './SosSender';
import {updateReads} from './updateReads';

type CircleSettings = Pick<Settings, 'notifyCircle' | 'shareDuringWorkouts'>;

/** Everything that the circle keeps going for one signed-in user. */
export class CircleTasks implements Task {
  readonly isLoaded = new Observable(false);
  readonly socket: CircleSocket;
  readonly sos: SosSender;
  readonly backBy: BackByTimer;
  readonly sharing: LiveSharing;
  readonly notifier: Notifier;
  private readonly tasks: CircleTask[];
  private stops: (Cancel | undefined)[] = [];
  private isStopped = false;

  constructor(
    private readonly session: Session,
    private readonly device: Pick<Device, 'notifications' | 'push'>,
    /** The workout being recorded; undefined until that is known. */
    private readonly workout: Pick<
      Observable<RunningWorkout | null | undefined>,
      'get' | 'subscribe'
    >,
  ) {
    const {notifications} = device;
    this.socket = new CircleSocket(session, frame => this.receive(frame));
    this.sos = new SosSender(session, this.socket, notifications);
    this.backBy = new BackByTimer(session, this.socket, notifications);
    this.sharing = new LiveSharing(session, this.socket);
    this.notifier = new Notifier(session, this.socket, notifications);
    // In this order, an SOS is the first thing down a new connection.
    this.tasks = [this.sos, this.backBy, this.sharing, this.notifier];
    this.start();
  }

  /** At sign-out. A share or a timer must not spring back at the next sign-in. */
  stop(): void {
    this.isStopped = true;
    this.sharing.stop();
    this.backBy.finish();
    this.stops.forEach(stop => stop?.());
    this.socket.stop();
    this.tasks.forEach(task => task.suspend?.());
  }

  applySettings(settings: CircleSettings): void {
    this.notifier.notifyCircle = settings.notifyCircle;
    this.sharing.setShareDuringWorkouts(settings.shareDuringWorkouts);
  }

  private async start(): Promise<void> {
    await Promise.all(this.tasks.map(task => task.load()));
    if (this.isStopped) {
      return this.stop();
    }
    this.isLoaded.set(true);
    this.socket.run();
    const {push} = this.device;
    this.stops = [
      this.workout.subscribe(() => this.followWorkout()),
      push?.onMessage(text => this.receivePush(text)),
    ];
    this.followWorkout();
    push
      ?.register()
      .catch(error => this.session.device.crashReports.record(error));
  }

  private followWorkout(): void {
    const workout = this.workout.get();
    const previous = this.sharing.state.get().workout;
    if (workout === undefined || workout?.id === previous?.id) {
      return;
    }
    // Discarding a false start does not mean that the athlete is back.
    const wasSaved = this.session.outbox.writes
      .get()
      .some(write => previous && write.entity === workoutEntity(previous.id));
    if (wasSaved) {
      this.backBy.finish();
    }
    this.sharing.changeWorkout(
      workout && {id: workout.id, activity: workout.activity},
    );
  }

  private receivePush(text: string): void {
    const {data: frame} = readFrame(serverFrameSchema, text);
    if (frame) {
      this.notifier.receive(frame);
    }
    // Only the socket can tell the sender that it arrived.
    if (!this.socket.isReady.get()) {
      this.socket.hurry();
    }
  }

  private receive(frame: ServerFrame): void {
    this.tasks.forEach(task => task.receive(frame));
    updateReads(this.session, frame);
  }
}
