import {
  readFrame,
  serverFrameSchema,
  type ServerFrame,
} from '@stridekin/core/api/socket';
import type {Cancel} from '@stridekin/core/clock';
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

/** Everything that the circle keeps going for one signed-in user. */
export class CircleTasks implements Task {
  readonly isLoaded = new Observable(false);
  readonly socket: CircleSocket;
  readonly sos: SosSender;
  readonly backBy: BackByTimer;
  readonly sharing: LiveSharing;
  readonly notifier: Notifier;
  private readonly tasks: CircleTask[];
  private stopPush?: Cancel;
  private isStopped = false;

  constructor(
    private readonly session: Session,
    private readonly device: Pick<Device, 'notifications' | 'push'>,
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
    this.stopPush?.();
    this.socket.stop();
    this.tasks.forEach(task => task.suspend?.());
  }

  /** Call with the workout being recorded, and with null once it has ended. */
  followWorkout(workout: RunningWorkout | null, sharesByItself: boolean): void {
    if (!workout && this.sharing.state.get().workout) {
      this.backBy.finish();
    }
    this.sharing.followWorkout(workout, sharesByItself);
  }

  private async start(): Promise<void> {
    await Promise.all(this.tasks.map(task => task.load()));
    if (this.isStopped) {
      return this.stop();
    }
    this.isLoaded.set(true);
    this.socket.run();
    const {push} = this.device;
    this.stopPush = push?.onMessage(text => this.receivePush(text));
    push
      ?.register()
      .catch(error => this.session.device.crashReports.record(error));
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
