import {randomUUID} from 'node:crypto';
import type {Arrival} from '@stridekin/core/workout/arrival';
import {sha256} from '../../secrets';
import {prepareWorkout, type PreparedWorkout} from '../workouts/prepare';
import {toWorkouts} from './convert/toWorkouts';
import {readRecordings, unpack} from './formats/readRecordings';
import {withCaption, type Caption} from './formats/recording';
import {damaged, Refusal, type RefusalCode} from './Refusal';

export interface WorkoutFile {
  bytes: Uint8Array;
  /** The sender's id for the file. Without one, its hash serves. */
  externalId?: string;
  caption?: Caption | null;
}

export interface ParseTask extends WorkoutFile {
  userId: string;
  /** The athlete's, for a file that has none. */
  timeZone: string;
}

/** An error loses its class between threads, so a refusal travels as data. */
export type ParseReply =
  | {workouts: PreparedWorkout[]}
  | {code: RefusalCode; message: string; fault?: unknown};

/** The workouts in a FIT, TCX or GPX file. Throws a `Refusal` if there is none. */
export function readWorkouts(task: ParseTask): Arrival[] {
  const {bytes: file, userId, timeZone, caption} = task;
  const bytes = unpack(Buffer.from(file.buffer, file.byteOffset, file.length));
  const recordings = readRecordings(bytes, timeZone).map(recording =>
    caption ? withCaption(recording, caption) : recording,
  );
  const workouts = toWorkouts(recordings, timeZone);
  const fileId = task.externalId ?? sha256(bytes).toString('hex');
  return workouts.map((workout, index) => ({
    ...workout,
    id: randomUUID(),
    userId,
    source: 'import',
    externalId: index === 0 ? fileId : `${fileId}#${index + 1}`,
  }));
}

/** What a worker thread does: all the work that grows with a file's size. */
export function parseFile(task: ParseTask): ParseReply {
  try {
    return {workouts: readWorkouts(task).map(prepareWorkout)};
  } catch (error) {
    if (error instanceof Refusal) {
      return {code: error.code, message: error.message};
    }
    const {code, message} = damaged('holds values that cannot be read');
    return {code, message, fault: error};
  }
}
