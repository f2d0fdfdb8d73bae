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
