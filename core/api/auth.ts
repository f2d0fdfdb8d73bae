import {z} from 'zod';
import {userSchema} from './account';
import {defineEndpoint} from './endpoint';
import {emailField} from './fields';

export const LINK_LIFETIME_MIN = 15;
export const CODE_LENGTH = 6;

/** The address that opens the app and hands it a link token. */
export const APP_SIGN_IN_URL = 'stridekin://sign-in';

const linkToken = z.string().trim().min(1).max(200);

export const codeField = z
  .string()
  .max(40)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${CODE_LENGTH}}$`),
    `Enter the ${CODE_LENGTH} digits from the email.`,
  );

export const requestLink = defineEndpoint({
  method: 'POST',
  path: '/auth/link',
  summary: 'Email a one-time sign-in link and code',
  access: 'public',
  body: z.object({email: emailField}),
  response: z.object({expiresAt: z.string()}),
});

export const openLinkPage = defineEndpoint({
  method: 'GET',
  path: '/auth/open',
  summary:
    'The page behind the mailed link; it opens the app and uses nothing up',
  access: 'public',
  query: z.object({token: linkToken}),
  produces: 'text/html',
});

export const verifyLink = defineEndpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a link token, or an email and its code, for a session',
  access: 'public',
  body: z.union(
    [
      z.object({token: linkToken}),
      z.object({email: emailField, code: codeField}),
    ],
    `Send the link's token, or the email address and its ${CODE_LENGTH}-digit code.`,
  ),
  response: z.object({sessionToken: z.string(), user: userSchema}),
});

export const signOut = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: ['app'],
});
