import {z} from 'zod';
import {defineEndpoint} from './endpoint';
import {dateField} from './fields';

export const PLAN_PDF_NAME = 'stridekin-plan.pdf';
export const REPORT_PDF_NAME = 'stridekin-report.pdf';
export const PERIOD_BACKWARDS = 'The period cannot end before it starts.';

export const getPlanPdf = defineEndpoint({
  method: 'GET',
  path: '/pdf/plan',
  summary: 'The plan as a printable calendar (Lite and Pro)',
  access: ['app'],
  produces: 'application/pdf',
});

export const getReportPdf = defineEndpoint({
  method: 'GET',
  path: '/pdf/report',
  summary: 'A training report with charts and workouts (Lite and Pro)',
  access: ['app'],
  query: z.object({
    /** Left out, the report starts with the first workout that opens. */
    from: dateField.optional(),
    /** Left out, it ends today. */
    to: dateField.optional(),
  }),
  produces: 'application/pdf',
});

export type ReportPeriod = z.output<typeof getReportPdf.query>;
