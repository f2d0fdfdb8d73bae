import type {Workout} from '../api/workouts';
import {SECOND_MS} from '../clock';
import type {Activity} from './activity';
import type {Arrival} from './arrival';

export const SAME_START_MS = 120 * SECOND_MS;
const SIMILAR_DURATION_SHARE = 0.8;

/** What is remembered of each arrival, whatever is edited or deleted later. */
export interface Recording {
  id: string;
  /** Null once the workout is deleted. */
  workoutId: string | null;
  externalId: string | null;
  deviceId: string | null;
  type: Activity | null;
  startAt: string;
  durationS: number;
}

export interface KnownRecording extends Recording {
  /** Its workout's type now, which the athlete may have corrected. */
  presentType: Activity | null;
}

type Newcomer = Workout & Pick<Arrival, 'byHand' | 'statedType'>;

type Timed = {durationS: number};

export const isOverTwiceAsLong = (one: Timed, other: Timed) =>
  one.durationS > 2 * other.durationS;

/** 1 for equal durations, falling to 0 as they part. */
function likeness({durationS: one}: Timed, {durationS: other}: Timed): number {
  return one === other ? 1 : Math.min(one, other) / Math.max(one, other);
}

function isSameRecording(known: Recording, newcomer: Workout): boolean {
  const {id, externalId} = newcomer;
  return (
    known.id === id || (externalId !== null && known.externalId === externalId)
  );
}

function startsAlike(known: KnownRecording, newcomer: Newcomer): boolean {
  const apartMs = Date.parse(known.startAt) - Date.parse(newcomer.startAt);
  return (
    Math.abs(apartMs) <= SAME_START_MS &&
    [known.type, known.presentType].some(
      type => type === newcomer.type || type === newcomer.statedType,
    )
  );
}

function isAnotherFromSameDevice(known: Recording, newcomer: Workout) {
  const isSecondExport =
    newcomer.source === 'import' && known.startAt === newcomer.startAt;
  return (
    known.deviceId !== null &&
    known.deviceId === newcomer.deviceId &&
    !isSecondExport
  );
}

/**
 * Whether a recording already has its partner from the newcomer's device. A
 * false start that it swallowed is none, or the real run would count twice.
 */
function isPaired(known: Recording, siblings: Recording[], newcomer: Timed) {
  const isFalseStart = (one: Timed) =>
    isOverTwiceAsLong(known, one) && isOverTwiceAsLong(newcomer, one);
  return siblings.some(
    one => one.workoutId === known.workoutId && !isFalseStart(one),
  );
}

export interface Match {
  /** Null when the workout was deleted. */
  workoutId: string | null;
  /** This very recording has arrived before, so it brings nothing new. */
  isRepeat: boolean;
}

/** Finds the workout, live or deleted, that a newcomer is a recording of. */
export function findMatch(
  newcomer: Newcomer,
  known: KnownRecording[],
): Match | null {
  const repeated = known.find(one => isSameRecording(one, newcomer));
  if (repeated) {
    return {workoutId: repeated.workoutId, isRepeat: true};
  }

  const siblings = known.filter(one => isAnotherFromSameDevice(one, newcomer));
  const candidates = known
    .filter(one => startsAlike(one, newcomer) && !siblings.includes(one))
    .sort((a, b) => likeness(b, newcomer) - likeness(a, newcomer));
  const live = candidates.find(
    one => one.workoutId !== null && !isPaired(one, siblings, newcomer),
  );
  const deleted = candidates.find(
    one =>
      one.workoutId === null &&
      likeness(one, newcomer) >= SIMILAR_DURATION_SHARE,
  );
  const match = live ?? (newcomer.byHand ? null : deleted);
  return match ? {workoutId: match.workoutId, isRepeat: false} : null;
}
