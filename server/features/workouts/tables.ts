import type {MonthTotal, PersonalBest} from '@stridekin/core/api/progress';
import type {Workout} from '@stridekin/core/api/workouts';
import type {Recording} from '@stridekin/core/workout/duplicates';
import type {Json, Timestamp} from '../../db/tables';

type JsonField = 'exercises' | 'steps' | 'bestEfforts';

declare module '../../db/tables' {
  interface Tables {
    workouts: Omit<Workout, JsonField> & {
      [Field in JsonField]: Json<Workout[Field]>;
    };
    routes: {workoutId: string; deflated: Uint8Array};
    recordings: Recording & {userId: string; deletedAt: Timestamp | null};
    bestEfforts: PersonalBest & {userId: string};
    monthTotals: MonthTotal & {userId: string};
    activeWeeks: {userId: string; weeks: string};
  }
}
