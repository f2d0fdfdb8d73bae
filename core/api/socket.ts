import {z} from 'zod';
import {ACTIVITIES} from '../workout/activity';
import {alertSchema} from './alerts';
import {positionSchema} from './circle';
import {idField, latitudeField, longitudeField, momentField} from './fields';
import {inboxItemSchema} from './inbox';

export const SOCKET_PATH = '/socket';

/** The close code for a missing, wrong or revoked session token. */
export const CLOSED_SIGNED_OUT = 4401;

const LATEST_TIME_MS = Date.parse('2200-01-01');

/** ISO text or milliseconds since the epoch; read as milliseconds. */
const timeField = z.union([
  z.number().min(0).max(LATEST_TIME_MS),
  momentField.transform(text => Date.parse(text)),
]);

const fixReport = z.object({
  lat: latitudeField.nullish(),
  lon: longitudeField.nullish(),
  at: timeField.nullish(),
  accuracyM: z.number().nullish(),
  /** The sender's clock, by which the server corrects the frame's times. */
  sentAt: timeField.optional(),
});
export type FixReport = z.output<typeof fixReport>;

const frame = <const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) => z.object({type: z.literal(type), ...shape});

export const clientFrameSchema = z.discriminatedUnion('type', [
  frame('auth', {sessionToken: z.string().max(200)}),
  frame('ping', {}),
  frame('inbox:ack', {id: idField}),
  frame('sos:send', {
    ...fixReport.shape,
    id: idField,
    raisedAt: timeField.optional(),
  }),
  frame('sos:cancel', {id: idField}),
  frame('live:start', {shareId: idField}),
  frame('live:stop', {shareId: idField.optional()}),
  frame('live:position', {
    ...fixReport.shape,
    lat: latitudeField,
    lon: longitudeField,
    at: timeField,
    shareId: idField.optional(),
    activity: z.enum(ACTIVITIES).nullish(),
  }),
  frame('timer:set', {
    ...fixReport.shape,
    id: idField,
    revision: z.int().min(0).max(1_000_000),
    dueAt: timeField,
  }),
  frame('timer:cancel', {id: idField}),
]);

export type ClientFrame = z.output<typeof clientFrameSchema>;
export type ClientFrameOf<Type> = Extract<ClientFrame, {type: Type}>;

const timerStateSchema = z.enum(['running', 'cancelled', 'fired']);
export type TimerState = z.output<typeof timerStateSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  frame('ready', {now: z.number()}),
  frame('pong', {now: z.number()}),
  frame('error', {code: z.string(), message: z.string()}),
  /** Something that the app may be showing should be read again. */
  frame('changed', {topic: z.enum(['circle', 'alerts'])}),
  frame('inbox:item', {item: inboxItemSchema}),
  frame('sos:ack', {id: z.string(), cancelled: z.boolean()}),
  frame('sos:alert', {
    ...alertSchema.shape,
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    itemId: z.string(),
  }),
  frame('live:ack', {shareId: z.string(), active: z.boolean()}),
  frame('live:position', {
    ...positionSchema.shape,
    userId: z.string(),
    activity: z.enum(ACTIVITIES).nullable(),
  }),
  frame('timer:ack', {
    id: z.string(),
    revision: z.number(),
    state: timerStateSchema,
  }),
]);

export type ServerFrame = z.output<typeof serverFrameSchema>;
export type ServerFrameOf<Type> = Extract<ServerFrame, {type: Type}>;

/** Text that is not JSON fails like any other frame of the wrong shape. */
export function readFrame<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
) {
  try {
    return schema.safeParse(JSON.parse(text));
  } catch {
    return schema.safeParse(text);
  }
}
