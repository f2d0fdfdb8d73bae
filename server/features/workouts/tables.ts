import type {MonthTotal, PersonalBest} from '@stridekin/core/api/progress';
import type {Workout} from '@stridekin/core/api/workouts';
import type {Activity} from '@stridekin/core/workout/activity';
import type {Generated} from 'kysely';
import type {Json, Timestamp} from '../../db/tables';

type JsonField = 'exercises' | 'steps' | 'bestEfforts';

declare module '../../db/tables' {
  interface Tables {
    workouts: Omit<Workout, JsonField> & {
      [Field in JsonField]: Json<Workout[Field]>;
    } & {editIds: Generated<string[]>};
    routes: {workoutId: string; deflated: Buffer};
    recordings: {
      id: string;
      userId: string;
      workoutId: string | null;
      externalId: string | null;
      deviceId: string | null;
      type: Activity;
      startAt: Timestamp;
      durationS: number;
      deletedAt: Timestamp | null;
    };
    bestEfforts: PersonalBest & {userId: string};
    monthTotals: MonthTotal & {userId: string};
    activeWeeks: {userId: string; weeks: string};
  }
}
