import {z} from 'zod';
import {contactSchema, positionSchema} from './circle';
import {defineEndpoint} from './endpoint';
import {idParams} from './fields';

export const alertSchema = z.object({
  id: z.string(),
  /** The SOS button, or a back-by timer that ran out. */
  cause: z.enum(['sos', 'overdue']),
  athlete: contactSchema,
  raisedAt: z.string(),
  position: positionSchema.nullable(),
});
export type Alert = z.output<typeof alertSchema>;

const recipientSchema = contactSchema.extend({
  /** Their app has acknowledged the alert. */
  reached: z.boolean(),
  /** A mail server has accepted their mail. */
  emailed: z.boolean(),
  /** They have answered "I'm on it". */
  responding: z.boolean(),
});
export type Recipient = z.output<typeof recipientSchema>;

const alertReportSchema = alertSchema.extend({
  status: z.enum(['sending', 'sent', 'partial', 'failed', 'cancelled']),
  /** The athlete sees every member; a member sees those who are responding. */
  recipients: z.array(recipientSchema),
  /** False until a member has dismissed or answered it. */
  seen: z.boolean(),
});
export type AlertReport = z.output<typeof alertReportSchema>;
export type AlertStatus = AlertReport['status'];

export const listOpenAlerts = defineEndpoint({
  method: 'GET',
  path: '/alerts',
  summary: 'Uncancelled alerts of the last day, from you or to you',
  access: ['app'],
  response: z.object({items: z.array(alertReportSchema)}),
});

export const getAlert = defineEndpoint({
  method: 'GET',
  path: '/alerts/:id',
  summary: 'An alert that you sent or received, and who has it',
  access: ['app'],
  params: idParams,
  response: alertReportSchema,
});

export const answerAlert = defineEndpoint({
  method: 'POST',
  path: '/alerts/:id/answer',
  summary: 'Mark an alert as seen, and say whether you are on it',
  access: ['app'],
  params: idParams,
  body: z.object({responding: z.boolean()}),
});
