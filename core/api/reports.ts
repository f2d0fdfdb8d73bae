import {z} from 'zod';
import {defineEndpoint} from './endpoint';
import {idField} from './fields';

export const REPORT_REASONS = [
  'abuse',
  'explicit',
  'privacy',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REASON_NAMES: Record<ReportReason, string> = {
  abuse: 'Bullying or hate',
  explicit: 'Nudity or violence',
  privacy: 'Someone’s private details',
  spam: 'Spam or impersonation',
  other: 'Something else',
};

const reportSchema = z.object({
  userId: idField,
  /** Left out, the report is about the person. */
  storyId: idField.optional(),
  reason: z.enum(REPORT_REASONS),
});

export type Report = z.output<typeof reportSchema>;

export const sendReport = defineEndpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a person, or a story, which then leaves your feed',
  access: ['app'],
  body: reportSchema,
});
