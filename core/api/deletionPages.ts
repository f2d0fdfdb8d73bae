import {z} from 'zod';
import {openLinkPage} from './auth';
import {defineEndpoint} from './endpoint';
import {emailField} from './fields';

const WEB_PAGE = {access: 'public', produces: 'text/html'} as const;

export const openDeletionPage = defineEndpoint({
  ...WEB_PAGE,
  method: 'GET',
  path: '/account/delete',
  summary: 'The web page that deletes an account without the app',
});

export const requestDeletionLink = defineEndpoint({
  ...openDeletionPage,
  method: 'POST',
  summary: 'Email a deletion link; the answer is the same for every address',
  body: z.object({email: emailField}),
});

export const openDeletionLink = defineEndpoint({
  ...WEB_PAGE,
  method: 'GET',
  path: '/account/confirm-deletion',
  summary: 'The page behind the mailed link; opening it deletes nothing',
  query: openLinkPage.query,
});

export const confirmDeletion = defineEndpoint({
  ...openDeletionLink,
  method: 'POST',
  summary: "Delete the link's account, once the word DELETE has been typed",
  body: z.object({word: z.string().max(100).default('')}),
});
