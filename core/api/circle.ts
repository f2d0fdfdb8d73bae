import {z} from 'zod';
import {ACTIVITIES} from '../workout/activity';
import {defineEndpoint} from './endpoint';
import {emailField, idParams} from './fields';

/** Someone in a circle. The name is their address until they give one. */
export const contactSchema = z.object({id: z.string(), name: z.string()});
export type Contact = z.output<typeof contactSchema>;

export const positionSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  /** When the fix was taken, by the server's clock. */
  at: z.string(),
  accuracyM: z.number().nullable(),
});
export type Position = z.output<typeof positionSchema>;

const memberSchema = contactSchema.extend({
  linkId: z.string(),
  /** True while their app holds a connection. */
  reachable: z.boolean(),
  lastOnlineAt: z.string().nullable(),
});
export type CircleMember = z.output<typeof memberSchema>;

const watchedSchema = contactSchema.extend({
  linkId: z.string(),
  sharing: z.boolean(),
});

const sentInviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  expiresAt: z.string(),
  expired: z.boolean(),
});
export type SentInvite = z.output<typeof sentInviteSchema>;

const receivedInviteSchema = z.object({
  id: z.string(),
  from: contactSchema.extend({email: z.string()}),
});
export type ReceivedInvite = z.output<typeof receivedInviteSchema>;

const circleSchema = z.object({
  members: z.array(memberSchema),
  watching: z.array(watchedSchema),
  sentInvites: z.array(sentInviteSchema),
  receivedInvites: z.array(receivedInviteSchema),
  /** The caller's running live share, whichever phone started it. */
  shareId: z.string().nullable(),
  /** A back-by timer that another of the caller's phones has set. */
  timerElsewhere: z.object({id: z.string(), dueAt: z.string()}).nullable(),
});
export type Circle = z.output<typeof circleSchema>;

export const getCircle = defineEndpoint({
  method: 'GET',
  path: '/circle',
  summary: 'Your members, the people you watch over, and open invites',
  access: ['app'],
  response: circleSchema,
});

export const inviteToCircle = defineEndpoint({
  method: 'POST',
  path: '/circle/invites',
  summary: 'Invite an address, or send its open invite again',
  access: ['app'],
  body: z.object({email: emailField}),
  response: sentInviteSchema,
});

export const acceptInvite = defineEndpoint({
  method: 'POST',
  path: '/circle/invites/:id/accept',
  summary: 'Join the circle that you were invited to',
  access: ['app'],
  params: idParams,
  response: z.object({id: z.string(), status: z.literal('active')}),
});

export const endCircleLink = defineEndpoint({
  method: 'DELETE',
  path: '/circle/links/:id',
  summary: 'Withdraw or decline an invite, remove a member, or leave a circle',
  access: ['app'],
  params: idParams,
});

const liveViewSchema = z.object({
  athlete: contactSchema,
  sharing: z.boolean(),
  activity: z.enum(ACTIVITIES).nullable(),
  position: positionSchema.nullable(),
});
export type LiveView = z.output<typeof liveViewSchema>;

export const getLiveView = defineEndpoint({
  method: 'GET',
  path: '/circle/live/:id',
  summary: 'The last position of an athlete whom you watch over',
  access: ['app'],
  params: idParams,
  response: liveViewSchema,
});
