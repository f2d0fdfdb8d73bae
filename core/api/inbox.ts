import {z} from 'zod';
import {MESSAGE_LENGTH} from '../circle/limits';
import {contactSchema} from './circle';
import {defineEndpoint} from './endpoint';
import {idField, idParams, requiredTextField} from './fields';
import {pageOf, pageQuery} from './paging';

export const inboxItemSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'sos',
    'overdue',
    'cancelled',
    'responding',
    'timerFired',
    'invite',
    'joined',
    'left',
    'message',
  ]),
  from: contactSchema,
  text: z.string().nullable(),
  alertId: z.string().nullable(),
  createdAt: z.string(),
  read: z.boolean(),
});
export type InboxItem = z.output<typeof inboxItemSchema>;
export type InboxKind = InboxItem['kind'];

export const listInbox = defineEndpoint({
  method: 'GET',
  path: '/inbox',
  summary: 'Alerts, invites and messages, newest first',
  access: ['app'],
  query: pageQuery,
  response: pageOf(inboxItemSchema),
});

export const countUnread = defineEndpoint({
  method: 'GET',
  path: '/inbox/unread',
  summary: 'How many items are unread',
  access: ['app'],
  response: z.object({count: z.number()}),
});

export const markRead = defineEndpoint({
  method: 'POST',
  path: '/inbox/read',
  summary: 'Mark items as read',
  access: ['app'],
  body: z.object({ids: z.array(idField).min(1).max(1000)}),
});

export const sendCircleMessage = defineEndpoint({
  method: 'POST',
  path: '/circle/messages',
  summary: 'Send a short note to a member, or to someone you watch over',
  access: ['app'],
  body: z.object({
    id: idField,
    toUserId: idField,
    text: requiredTextField('A message', MESSAGE_LENGTH),
  }),
});

export const listCircleMessages = defineEndpoint({
  method: 'GET',
  path: '/circle/messages/:id',
  summary: 'The notes between you and one person, newest first',
  access: ['app'],
  params: idParams,
  query: pageQuery,
  response: pageOf(inboxItemSchema),
});
