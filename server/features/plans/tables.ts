import type {LocalDate} from '@stridekin/core/calendar';
import type {StoredPlan} from '@stridekin/core/plan/stored';
import type {
  CheckIn,
  Goal,
  PlannedSession,
  RaceResult,
} from '@stridekin/core/plan/types';
import type {Json, Timestamp} from '../../db/tables';

type Owned<Row> = Row & {userId: string};

declare module '../../db/tables' {
  interface Tables {
    goals: Owned<Goal & {createdAt: Timestamp}>;
    plans: Owned<{keptFrom: LocalDate; plan: Json<StoredPlan>}>;
    pastSessions: Owned<{date: LocalDate; session: Json<PlannedSession>}>;
    checkIns: Owned<CheckIn>;
    raceResults: Owned<RaceResult>;
  }
}
