import {randomUUID} from 'node:crypto';
import type {Arrival} from '@stridekin/core/workout/arrival';
import {sha256} from '../../secrets';
import {prepareWorkout, type PreparedWorkout} from '../workouts/prepare';
import {toWorkouts} from './convert/toWorkouts';
import {readRecordings, unpack} from './formats/readRecordings';
import {damaged, Refusal, type RefusalCode} from './Refusal';

export interface ParseTask {
  bytes: Uint8Array;
  userId: string;
  /** The athlete's, for a file that has none. */
  timeZone: string;
  /** The sender's id for the file. Without one, its hash serves. */
  externalId?: string;
}

export interface ParsedFile {
  workouts: PreparedWorkout[];
}

/** An error loses its class between threads, so a refusal travels as data. */
export type ParseReply =
  ParsedFile | {code: RefusalCode; message: string; fault?: unknown};

/** The workouts in a FIT, TCX or GPX file. Throws a `Refusal` if there is none. */
export async function readWorkouts(task: ParseTask): Promise<Arrival[]> {
  const {bytes: file, userId, timeZone} = task;
  const bytes = unpack(Buffer.from(file.buffer, file.byteOffset, file.length));
  const workouts = toWorkouts(await readRecordings(bytes, timeZone), timeZone);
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
export async function parseFile(task: ParseTask): Promise<ParseReply> {
  try {
    return {workouts: (await readWorkouts(task)).map(prepareWorkout)};
  } catch (error) {
    if (error instanceof Refusal) {
      return {code: error.code, message: error.message};
    }
    const {code, message} = damaged('holds values that cannot be read');
    return {code, message, fault: error};
  }
}
