import type {ReportReason} from '@stridekin/core/api/reports';
import type {Generated} from 'kysely';
import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    reports: {
      id: Generated<number>;
      reporterId: string;
      reportedId: string;
      storyId: string | null;
      reason: ReportReason;
      dismissed: Generated<boolean>;
      createdAt: Timestamp;
    };
  }
}
