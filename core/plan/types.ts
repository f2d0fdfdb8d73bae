import {z} from 'zod';
import {WEEKDAYS} from '../calendar';
import {ACTIVITIES} from '../workout/activity';

export const GOAL_TYPES = [
  'habit_walk',
  'health',
  'race_5k',
  'race_10k',
  'race_half',
  'race_marathon',
  'race_other',
] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

const weekdaysSchema = z.array(z.literal(WEEKDAYS));

const goalSchema = z.object({
  id: z.string(),
  type: z.enum(GOAL_TYPES),
  /** This and the date are set for every race, and only for races. */
  raceDistanceM: z.number().nullable(),
  targetDate: z.string().nullable(),
  daysAvailable: weekdaysSchema,
  baselineWeeklyMin: z.number(),
  /** Runs start as run/walk. */
  newToRunning: z.boolean(),
  status: z.enum(['active', 'achieved', 'abandoned']),
});
export type Goal = z.output<typeof goalSchema>;

const repeatsSchema = z.object({
  count: z.number(),
  workS: z.number(),
  restS: z.number(),
});
export type Repeats = z.output<typeof repeatsSchema>;

/** All that a session's title, purpose and steps are derived from. */
const prescriptionSchema = z.object({
  kind: z.enum([
    'easy',
    'long',
    'tempo',
    'intervals',
    'strides',
    'run_walk',
    'walk',
    'brisk_walk',
    'long_walk',
    'strength',
    'mobility',
    'rest',
  ]),
  targetMin: z.number(),
  repeats: repeatsSchema.optional(),
});
export type Prescription = z.output<typeof prescriptionSchema>;
export type SessionKind = Prescription['kind'];

const changeSchema = z.object({
  cause: z.enum([
    'low_readiness',
    'injury',
    'eased',
    'return',
    'rebuilding',
    'new_days',
    'recovery',
  ]),
  on: z.string(),
  was: prescriptionSchema,
});
export type ChangeCause = z.output<typeof changeSchema>['cause'];

export const sessionSchema = prescriptionSchema.extend({
  id: z.string(),
  planId: z.string(),
  date: z.string(),
  type: z.enum([...ACTIVITIES, 'rest']),
  intensity: z.enum(['easy', 'moderate', 'hard']),
  /** This and `workoutId` are derived from the day's workouts at each read. */
  status: z.enum(['planned', 'done', 'skipped', 'adapted']),
  workoutId: z.string().nullable(),
  /** Skipped on purpose, as opposed to missed. */
  waived: z.boolean().optional(),
  movedFrom: z.string().optional(),
  /** What it was before and why, oldest first. */
  changes: z.array(changeSchema).optional(),
});
export type PlannedSession = z.output<typeof sessionSchema>;

const weekSchema = z.object({
  /** From 1; a lead-in is 0. */
  number: z.number(),
  startDate: z.string(),
  endDate: z.string(),
  phase: z.enum(['lead_in', 'build', 'cut', 'taper', 'race', 'return']),
  /** Cardio minutes as built, before any easing, skip or swap. */
  targetMin: z.number(),
  longestMin: z.number(),
  /** The minutes of the last build week, which may be this one. */
  buildMin: z.number(),
  /** Counts the build weeks behind; it picks run/walk stages and repeats. */
  level: z.number(),
});
export type PlanWeek = z.output<typeof weekSchema>;
export type Phase = PlanWeek['phase'];

/**
 * Which weekday does what. It holds from week to week, so that hard and long
 * days stay apart across the ends of weeks too.
 */
const rhythmSchema = z.object({
  /** A week of n sessions takes the first n. The first is the long day. */
  days: weekdaysSchema,
  /** Up to two; neither adjoins the other or the long day. */
  hardDays: weekdaysSchema,
});
export type Rhythm = z.output<typeof rhythmSchema>;

export const checkInSchema = z.object({
  id: z.string(),
  date: z.string(),
  sleep: z.number(),
  soreness: z.number(),
  injured: z.boolean(),
  injuryArea: z.string().nullable(),
  afterHardDays: z.boolean(),
  score: z.number(),
});
export type CheckIn = z.output<typeof checkInSchema>;

const timedDistanceSchema = z.object({
  distanceM: z.number(),
  elapsedS: z.number(),
});
export type TimedDistance = z.output<typeof timedDistanceSchema>;

const raceSchema = timedDistanceSchema.extend({
  id: z.string(),
  date: z.string(),
});
export type RaceResult = z.output<typeof raceSchema>;

const planWorkoutSchema = z.object({
  id: z.string(),
  type: z.enum(ACTIVITIES),
  date: z.string(),
  startAt: z.string(),
  movingS: z.number(),
  distanceM: z.number().nullable(),
  effort: z.number().nullable(),
  bestEfforts: z.array(timedDistanceSchema).optional(),
});
export type PlanWorkout = z.output<typeof planWorkoutSchema>;

export const planSchema = z.object({
  id: z.string(),
  goalId: z.string(),
  goal: goalSchema,
  /** The first day of week 1. A lead-in lies before it. */
  startDate: z.string(),
  weeks: z.number(),
  version: z.number(),
  lastAdaptedAt: z.string().nullable(),
  adaptReason: z.string().nullable(),
  rhythm: rhythmSchema,
  outline: z.array(weekSchema),
  /** In date order, from `keptFrom` on. A date without one is a rest day. */
  sessions: z.array(sessionSchema),
  /** Oldest first: all from `keptFrom` on, and earlier runs at race effort. */
  workouts: z.array(planWorkoutSchema),
  /** At least six weeks back. Earlier sessions are in the archive. */
  keptFrom: z.string(),
  /** The days of archived sessions whose runs say nothing about race pace. */
  unevenRunDates: z.array(z.string()),
  /** The date up to which missed weeks and injuries have been applied. */
  asOf: z.string(),
  /** Where training stood if `workouts` holds nothing later. */
  lastTrained: weekSchema
    .pick({buildMin: true, level: true})
    .extend({date: z.string()}),
  /** No hard session falls before this date. */
  hardFrom: z.string(),
  checkIn: checkInSchema.nullable(),
  injury: z.object({since: z.string(), area: z.string().nullable()}).nullable(),
  /** The race that the athlete entered last. */
  race: raceSchema.nullable(),
});
export type Plan = z.output<typeof planSchema>;

export type StepEffort =
  | 'walk'
  | 'brisk'
  | 'jog'
  | 'easy'
  | 'threshold'
  | 'interval'
  | 'stride'
  | 'exercise'
  | 'stretch';

export interface SessionStep {
  label: string;
  seconds: number;
  effort: StepEffort;
}

/** When the athlete made a change, which may be days before it is applied. */
export interface Occasion {
  date: string;
  at: string;
}
