import {randomUUID} from 'node:crypto';
import {test as base, expect} from '@playwright/test';
import {localDateAt} from '../../../core/timeZone';
import {Phone} from './Phone';

export {expect};

/** A zone where it was mid-morning at the start, so that no test meets midnight. */
export const timeZone = process.env.TEST_TIME_ZONE;
export const today = () => localDateAt(Date.now(), timeZone);

// The browser itself logs each refusal, which the app expects and handles.
const REFUSED_REQUEST = /^Failed to load resource.* status of 4\d\d/;

function apiClient(request, token?) {
  const send = async (method, path, options = {}) => {
    const headers = token ? {authorization: `Bearer ${token}`} : {};
    const reply = await request.fetch(`/api${path}`, {
      method,
      headers,
      ...options,
    });
    const isJson = reply.headers()['content-type']?.includes('json');
    const body = isJson ? await reply.json() : await reply.body();
    return {status: reply.status(), body};
  };
  return {
    get: path => send('GET', path),
    post: (path, data?) => send('POST', path, {data}),
    put: (path, data?) => send('PUT', path, {data}),
    patch: (path, data) => send('PATCH', path, {data}),
    delete: path => send('DELETE', path),
    upload(path, buffer, name) {
      const file = {name, buffer, mimeType: 'application/octet-stream'};
      return send('POST', path, {multipart: {file}});
    },
  };
}

export const test = base.extend({
  /** Calls the server directly, with a token or without. */
  api: ({request}, provide) => provide(token => apiClient(request, token)),

  /** A new account, past onboarding and without a goal, and its API client. */
  newAthlete: ({api}, provide) =>
    provide(
      async ({email = `${randomUUID()}@example.com`, ...settings} = {}) => {
        const link = await api().post('/dev/sign-in-link', {email});
        const {body} = await api().post('/auth/verify', {
          token: link.body.token,
        });
        const client = api(body.sessionToken);
        await client.patch('/account', {
          displayName: 'Sam',
          onboarded: true,
          timeZone,
          ...settings,
        });
        return {...client, id: body.user.id, email};
      },
    ),

  signIn: ({api}, provide) =>
    provide(async (phone, {email}) => {
      const {body} = await api().post('/dev/sign-in-link', {email});
      await phone.openLink(`stridekin://sign-in?token=${body.token}`);
      await expect.poll(() => phone.read('token')).not.toBeNull();
      await expect(phone.heading('Signing in')).toBeHidden();
      await expect(phone.heading(/./).first()).toBeVisible();
    }),

  /** A new phone, signed in if `{email}` is given. A console error fails the test. */
  async openPhone({browser, signIn}, provide) {
    const contexts = [];
    const errors = [];
    await provide(async ({email} = {}) => {
      const context = await browser.newContext({timezoneId: timeZone});
      contexts.push(context);
      context.on('weberror', failure => errors.push(failure.error().stack));
      context.on('console', message => {
        if (
          message.type() === 'error' &&
          !REFUSED_REQUEST.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      const phone = new Phone(await context.newPage());
      await phone.page.goto('/');
      await expect(phone.field('Email'), errors.join('\n')).toBeVisible();
      await phone.travel('walk', 0);
      if (email) {
        await signIn(phone, {email});
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'errors on the console').toEqual([]);
  },
});
