import {IMPORT_LIMITS, uploadImport} from '@stridekin/core/api/imports';
import {HOUR_MS} from '@stridekin/core/clock';
import {ApiError} from '../../api/ApiError';
import type {LocalFile} from '../../device/files';
import {Failure, messageOf} from '../Failure';
import {Observable} from '../Observable';
import type {Session} from '../Session';

const SLOWEST_UPLOAD_MS = 6 * HOUR_MS;

export interface UploadState {
  /** The first is on its way. */
  queue: LocalFile[];
  sentShare: number;
  unsent: {file: LocalFile; problem: string}[];
}

const IDLE: UploadState = {queue: [], sentShare: 0, unsent: []};

/** Spares the athlete's data plan an upload that the server would refuse. */
function checkSize({name, sizeBytes}: LocalFile) {
  const isOneWorkout = /\.(fit|tcx|gpx|gz)$/i.test(name);
  const limitMb = IMPORT_LIMITS[isOneWorkout ? 'fileMb' : 'zipMb'];
  if ((sizeBytes ?? 0) > limitMb * 2 ** 20) {
    throw new Failure(`The file is larger than ${limitMb} MB.`);
  }
}

/**
 * Sends picked files one after another, whichever screen is open. They bypass
 * the outbox, which would copy a history of gigabytes and retry it unasked.
 */
class FileUploads {
  readonly state = new Observable(IDLE);

  constructor(private readonly session: Session) {}

  add(files: LocalFile[]): void {
    const {queue} = this.state.get();
    this.change({queue: [...queue, ...files]});
    if (queue.length === 0) {
      this.sendQueue();
    }
  }

  retry = (): void => {
    const {unsent} = this.state.get();
    this.dismiss();
    this.add(unsent.map(({file}) => file));
  };

  dismiss = (): void => this.change({unsent: []});

  stop(): void {
    this.state.set(IDLE);
  }

  private async sendQueue() {
    const [file] = this.state.get().queue;
    if (file) {
      await this.send(file).catch(error => this.noteFailure(file, error));
      this.change({queue: this.state.get().queue.slice(1), sentShare: 0});
      this.session.refresh();
      this.sendQueue();
    }
  }

  private async send(file: LocalFile) {
    const {api, device} = this.session;
    checkSize(file);
    await api.call(
      uploadImport,
      {query: {}},
      {
        form: await device.files?.toFormData(file),
        onProgress: sentShare => this.change({sentShare}),
        timeoutMs: SLOWEST_UPLOAD_MS,
      },
    );
  }

  private noteFailure(file: LocalFile, error: unknown) {
    // The list of imports tells of a file that the server read and refused.
    if (!(error instanceof ApiError && error.status === 422)) {
      const failure = {file, problem: messageOf(error)};
      this.change({unsent: [...this.state.get().unsent, failure]});
    }
  }

  private change(changes: Partial<UploadState>) {
    this.state.set({...this.state.get(), ...changes});
  }
}

export const createFileUploads = (session: Session) => new FileUploads(session);
