import {z} from 'zod';
import {daysBetween} from '../calendar';
import {ACTIVITIES} from '../workout/activity';
import {defineEndpoint} from './endpoint';
import {dateField, idField, idParams, requiredTextField} from './fields';
import {pageOf, pageQuery} from './paging';

export const EVENT_ACTIVITIES = [...ACTIVITIES, 'any'] as const;
export const EVENT_METRICS = ['distance', 'minutes'] as const;
const EVENT_SCOPES = ['joined', 'discover', 'past'] as const;
export type EventScope = (typeof EVENT_SCOPES)[number];
export const JOIN_CODE_LENGTH = 8;
const LONGEST_EVENT_DAYS = 366;
const WITHOUT_DISTANCE = ['strength', 'yoga'];

/** What the organiser decides. */
export const eventTermsSchema = z
  .object({
    name: requiredTextField('The name', 80),
    activity: z.enum(EVENT_ACTIVITIES),
    metric: z.enum(EVENT_METRICS),
    startDate: dateField,
    endDate: dateField,
    teamBased: z.boolean(),
  })
  .refine(({startDate, endDate}) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The last day cannot come before the first.',
  })
  .refine(
    ({startDate, endDate}) =>
      daysBetween(startDate, endDate) < LONGEST_EVENT_DAYS,
    {path: ['endDate'], error: 'An event can last up to a year.'},
  )
  .refine(
    ({activity, metric}) =>
      metric === 'minutes' || !WITHOUT_DISTANCE.includes(activity),
    {path: ['metric'], error: 'Strength and yoga are counted in minutes.'},
  );

export type EventTerms = z.output<typeof eventTermsSchema>;

const eventSchema = z.object({
  ...eventTermsSchema.shape,
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  /** By the date where the caller is. */
  status: z.enum(['upcoming', 'live', 'ended']),
  participantCount: z.number(),
  joined: z.boolean(),
});

export type EventSummary = z.output<typeof eventSchema>;

/** Values are metres or minutes, as the event's metric says. */
const standingSchema = z.object({
  /** The participant's user id. */
  id: z.string(),
  displayName: z.string(),
  /** By best day. Equal days share a rank. */
  rank: z.number(),
  total: z.number(),
  bestValue: z.number(),
  bestDate: z.string().nullable(),
});

export type Standing = z.output<typeof standingSchema>;

const detailSchema = eventSchema.extend({
  teamTotal: z.number(),
  /** This and the caller's own standing are null until they have joined. */
  joinCode: z.string().nullable(),
  standing: standingSchema.nullable(),
});

export type EventDetail = z.output<typeof detailSchema>;

const joinCodeField = z
  .string()
  .max(40)
  .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`),
    `A join code has ${JOIN_CODE_LENGTH} letters and digits.`,
  );

const oneEvent = {access: ['app'], params: idParams} as const;

export const listEvents = defineEndpoint({
  method: 'GET',
  path: '/events',
  summary:
    'Your events, the open ones of people you know, or those of yours that ended over a week ago',
  access: ['app'],
  query: pageQuery.extend({
    scope: z.enum(EVENT_SCOPES).default('joined'),
  }),
  response: pageOf(eventSchema),
});

export const createEvent = defineEndpoint({
  method: 'POST',
  path: '/events',
  summary: 'Create an event, which its organiser has joined',
  access: ['app'],
  body: eventTermsSchema.safeExtend({id: idField}),
  response: detailSchema,
});

export const joinEventByCode = defineEndpoint({
  method: 'POST',
  path: '/events/join',
  summary: 'Join the event that has this code',
  access: ['app'],
  body: z.object({code: joinCodeField}),
  response: detailSchema,
});

export const getEvent = defineEndpoint({
  ...oneEvent,
  method: 'GET',
  path: '/events/:id',
  summary: 'An event with its team total',
  response: detailSchema,
});

export const listStandings = defineEndpoint({
  ...oneEvent,
  method: 'GET',
  path: '/events/:id/standings',
  summary: 'The participants, by their best day',
  query: pageQuery.extend({
    cursor: z
      .string()
      .regex(/^\d{1,9}$/)
      .optional(),
  }),
  response: pageOf(standingSchema),
});

export const changeEvent = defineEndpoint({
  ...oneEvent,
  method: 'PUT',
  path: '/events/:id',
  summary: "Replace an event's terms, as its organiser",
  body: eventTermsSchema,
});

export const endEvent = defineEndpoint({
  ...oneEvent,
  method: 'POST',
  path: '/events/:id/end',
  summary: 'End an event, as its organiser; later workouts do not count',
});

export const joinEvent = defineEndpoint({
  ...oneEvent,
  method: 'POST',
  path: '/events/:id/join',
  summary: 'Join an event of someone you know',
});

export const leaveEvent = defineEndpoint({
  ...oneEvent,
  method: 'POST',
  path: '/events/:id/leave',
  summary: "Leave an event; an organiser's passes to the next participant",
});

export const removeParticipant = defineEndpoint({
  method: 'DELETE',
  path: '/events/:id/participants/:userId',
  summary: 'Remove a participant for good, as the organiser',
  access: ['app'],
  params: idParams.extend({userId: idField}),
});
