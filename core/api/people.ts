import {z} from 'zod';
import {defineEndpoint} from './endpoint';
import {idParams, requiredTextField} from './fields';
import {pageOf, pageQuery} from './paging';

export const SEARCH_LIMIT = 50;

const PEOPLE_LISTS = ['following', 'followers', 'requests', 'blocked'] as const;
export type PeopleList = (typeof PEOPLE_LISTS)[number];

const namedSchema = z.object({id: z.string(), name: z.string()});
export type Named = z.output<typeof namedSchema>;

const personSchema = namedSchema.extend({
  /** Whether the caller follows this person. */
  follow: z.enum(['none', 'requested', 'approved']),
});

export type Person = z.output<typeof personSchema>;

export const searchPeople = defineEndpoint({
  method: 'GET',
  path: '/people',
  summary: 'The closest matches for a name, whatever its accents and case',
  access: ['app'],
  query: z.object({name: requiredTextField('The name', SEARCH_LIMIT)}),
  response: pageOf(personSchema),
});

export const countPeople = defineEndpoint({
  method: 'GET',
  path: '/people/counts',
  summary: 'How many people are waiting for approval',
  access: ['app'],
  response: z.object({requests: z.number()}),
});

export const listPeople = defineEndpoint({
  method: 'GET',
  path: '/people/:list',
  summary: 'Following, followers, follow requests or blocked, newest first',
  access: ['app'],
  params: z.object({list: z.enum(PEOPLE_LISTS)}),
  query: pageQuery,
  response: pageOf(personSchema),
});

const aboutPerson = {access: ['app'], params: idParams} as const;

export const askToFollow = defineEndpoint({
  ...aboutPerson,
  method: 'PUT',
  path: '/following/:id',
  summary: 'Ask to follow someone',
});

export const unfollow = defineEndpoint({
  ...aboutPerson,
  method: 'DELETE',
  path: '/following/:id',
  summary: 'Stop following someone, or withdraw the request',
});

export const approveFollower = defineEndpoint({
  ...aboutPerson,
  method: 'PUT',
  path: '/followers/:id',
  summary: 'Approve a follow request',
});

export const removeFollower = defineEndpoint({
  ...aboutPerson,
  method: 'DELETE',
  path: '/followers/:id',
  summary: 'Remove a follower, or decline the request',
});

export const blockPerson = defineEndpoint({
  ...aboutPerson,
  method: 'PUT',
  path: '/blocks/:id',
  summary: 'Block someone, which ends follows and circle links both ways',
});

export const unblockPerson = defineEndpoint({
  ...aboutPerson,
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Lift a block',
});
