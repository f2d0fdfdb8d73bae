import type {Proposal, ReportReason} from '@stridekin/core/api/coach';
import type {Generated} from 'kysely';
import type {Json, Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    coachExchanges: {
      /** Also the id of the reply. */
      id: Generated<string>;
      userId: string;
      /** Made by the phone. */
      questionId: string;
      question: string;
      askedAt: Timestamp;
      reply: string | null;
      proposal: Json<Proposal | null>;
      isReferral: Generated<boolean>;
    };
    coachReports: {
      exchangeId: string;
      reason: ReportReason;
      reportedAt: Timestamp;
      isClosed: Generated<boolean>;
    };
  }
}
