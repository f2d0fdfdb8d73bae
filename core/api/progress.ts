import {z} from 'zod';
import {ACTIVITIES} from '../workout/activity';
import {defineEndpoint} from './endpoint';
import {bestEffortSchema} from './workouts';

/** Consecutive weeks with a workout, each named by its Monday. */
const streakSchema = z.object({firstWeek: z.string(), lastWeek: z.string()});

export type Streak = z.output<typeof streakSchema>;

const personalBestSchema = bestEffortSchema.extend({
  workoutId: z.string(),
  date: z.string(),
});

export type PersonalBest = z.output<typeof personalBestSchema>;

const monthTotalSchema = z.object({
  /** The month's first day. */
  month: z.string(),
  type: z.enum(ACTIVITIES),
  count: z.number(),
  distanceM: z.number(),
  movingS: z.number(),
});

export type MonthTotal = z.output<typeof monthTotalSchema>;

export const getProgress = defineEndpoint({
  method: 'GET',
  path: '/progress',
  summary: 'All-time best efforts, and the streak that is still alive',
  access: ['app'],
  response: z.object({
    bestEfforts: z.array(personalBestSchema),
    streak: streakSchema.nullable(),
  }),
});

export const getYearTotals = defineEndpoint({
  method: 'GET',
  path: '/progress/:year',
  summary: "A year's totals by month and type",
  access: ['app'],
  params: z.object({year: z.coerce.number<number>().int().min(1970).max(2199)}),
  response: z.object({items: z.array(monthTotalSchema)}),
});
