import {Readable} from 'node:stream';
import type {User} from '@stridekin/core/api/account';
import type {WorkoutEdit, WorkoutUpload} from '@stridekin/core/api/workouts';
import {sum} from '@stridekin/core/numbers';
import type {FastifyInstance} from 'fastify';
import {ThreadPool} from '../../threads/ThreadPool';
import type {Caller} from '../auth/accessTokens';
import * as pointWork from './pointWork';
import {pointCount, type PackedWorkout} from './routeStorage';

type PointWork = typeof pointWork;

/** Two hours at a point a second. Fewer are done in a few dozen milliseconds. */
const MOST_ON_MAIN_THREAD = 7200;

const PIECE_BYTES = 256 * 1024;

/** A GPX can be 50 MB, which is too much to copy or checksum in one go. */
function* inPieces(bytes: Uint8Array) {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
  }
}

/** Works on a short route at once, and on a long one in a worker thread. */
export class RouteWork {
  private readonly threads: ThreadPool<PointWork>;

  constructor(app: FastifyInstance) {
    const size = {minThreads: 1, maxThreads: 2};
    this.threads = new ThreadPool(app, require.resolve('./pointWork'), size);
  }

  prepare(upload: WorkoutUpload, {user, tokenId, tokenKind}: Caller) {
    const points = sum(upload.route?.stretches ?? []);
    return this.run(points, 'prepareUpload', upload, {
      user,
      tokenId,
      tokenKind,
    });
  }

  merge(
    stored: PackedWorkout,
    newcomer: PackedWorkout,
    longestRecorded: {durationS: number},
  ) {
    const points = pointCount(stored) + pointCount(newcomer);
    return this.run(points, 'mergePacked', stored, newcomer, longestRecorded);
  }

  edit(stored: PackedWorkout, edit: WorkoutEdit) {
    return this.run(pointCount(stored), 'editPacked', stored, edit);
  }

  analyse(stored: PackedWorkout, user: User) {
    return this.run(pointCount(stored), 'analysePacked', stored, user);
  }

  async toGpx(stored: PackedWorkout): Promise<Readable> {
    const bytes = await this.run(pointCount(stored), 'packedToGpx', stored);
    return Readable.from(inPieces(bytes), {objectMode: false});
  }

  private async run<Name extends keyof PointWork>(
    points: number,
    name: Name,
    ...args: Parameters<PointWork[Name]>
  ): Promise<ReturnType<PointWork[Name]>> {
    return points > MOST_ON_MAIN_THREAD
      ? this.threads.run(name, ...args)
      : Reflect.apply(pointWork[name], undefined, args);
  }
}
