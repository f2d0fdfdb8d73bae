import {z} from 'zod';
import type {LocalDate} from '../calendar';
import {POLICY_NAMES} from '../policies/policies';
import {defineEndpoint} from './endpoint';

export const exportFileName = (today: LocalDate) =>
  `stridekin-export-${today}.zip`;

export const exportAccount = defineEndpoint({
  method: 'GET',
  path: '/account/export',
  summary: 'A ZIP of all your records, routes and photos, on every tier',
  access: ['app'],
  produces: 'application/zip',
});

export const deleteAccount = defineEndpoint({
  method: 'DELETE',
  path: '/account',
  summary: 'Delete the account and all its records; store billing goes on',
  access: ['app'],
});

export const openPolicyPage = defineEndpoint({
  method: 'GET',
  path: '/policies/:name',
  summary: 'Privacy, the health and SOS limits, or the terms of use',
  access: 'public',
  params: z.object({name: z.enum(POLICY_NAMES)}),
  produces: 'text/html',
});

export const checkDeletion = defineEndpoint({
  method: 'POST',
  path: '/account/deleted',
  summary: 'Whether a refused session token belonged to a deleted account',
  access: 'public',
  body: z.object({sessionToken: z.string().max(200)}),
  response: z.object({deleted: z.boolean()}),
});

export const getContact = defineEndpoint({
  method: 'GET',
  path: '/contact',
  summary: 'Where to write to those who run this server',
  access: 'public',
  response: z.object({email: z.string()}),
});
