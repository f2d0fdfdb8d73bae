import {z} from 'zod';
import {defineEndpoint} from './endpoint';
import {idField, idParams, requiredTextField} from './fields';
import {pageOf, pageQuery} from './paging';

/** No server may be set to wait longer than this for its model. */
export const LONGEST_ANSWER_S = 120;

export const QUESTION_LIMIT = 500;
export const questionField = requiredTextField('A message', QUESTION_LIMIT);

/** The session, as it stood when the coach spoke of it. */
const subjectSchema = z.object({
  sessionId: z.string(),
  date: z.string(),
  title: z.string(),
});

const proposalSchema = z.discriminatedUnion('type', [
  subjectSchema.extend({type: z.enum(['skip', 'ease'])}),
  subjectSchema.extend({type: z.literal('swap'), toDate: z.string()}),
]);

/** A plan edit that the athlete may apply. */
export type Proposal = z.output<typeof proposalSchema>;

const messageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'coach']),
  text: z.string(),
  createdAt: z.string(),
  proposal: proposalSchema.optional(),
  /** Our own advice to stop and seek help, which no model wrote. */
  isReferral: z.boolean().optional(),
  isReported: z.boolean().optional(),
});

export type CoachMessage = z.output<typeof messageSchema>;

const usageSchema = z.object({
  /** YYYY-MM, in UTC. */
  month: z.string(),
  coachMessages: z.number(),
  limit: z.number(),
  remaining: z.number(),
  renewsOn: z.string(),
});

export type CoachUsage = z.output<typeof usageSchema>;

const accessSchema = usageSchema.extend({isAvailable: z.boolean()});

export type CoachAccess = z.output<typeof accessSchema>;

const totalsSchema = z.object({
  count: z.number(),
  distanceM: z.number(),
  movingS: z.number(),
});

const reviewSchema = z.object({
  first: z.string(),
  last: z.string(),
  totals: totalsSchema,
  days: z.array(totalsSchema.extend({date: z.string()})),
  /** Whole sentences about the week. */
  findings: z.array(z.string()),
  /** What to attend to in the week under way. */
  focus: z.string(),
});

export type WeeklyReview = z.output<typeof reviewSchema>;

export const REPORT_REASONS = ['unsafe', 'wrong', 'offensive'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const askCoach = defineEndpoint({
  method: 'POST',
  path: '/coach/messages',
  summary: 'Ask the coach; 429 at the limit, and a failure is not counted',
  access: ['app'],
  body: z.object({id: idField, text: questionField}),
  response: z.object({reply: messageSchema, usage: usageSchema}),
});

export const listCoachMessages = defineEndpoint({
  method: 'GET',
  path: '/coach/messages',
  summary: 'The chat, newest first; the limit counts questions',
  access: ['app'],
  query: pageQuery,
  response: pageOf(messageSchema),
});

export const getCoachUsage = defineEndpoint({
  method: 'GET',
  path: '/coach/usage',
  summary: 'This month’s messages, and whether this server has a model',
  access: ['app'],
  response: accessSchema,
});

export const reportCoachReply = defineEndpoint({
  method: 'POST',
  path: '/coach/messages/:id/report',
  summary: 'Show a reply and its question to the operator',
  access: ['app'],
  params: idParams,
  body: z.object({reason: z.enum(REPORT_REASONS)}),
});

export const getWeeklyReview = defineEndpoint({
  method: 'GET',
  path: '/coach/review',
  summary: 'A review of the last full week; 403 below Pro',
  access: ['app'],
  response: reviewSchema,
});
