import {generateKeyPairSync, randomUUID} from 'node:crypto';
import formBody from '@fastify/formbody';
import {PRODUCT_IDS} from '@stridekin/core/billing/products';
import {isoAt} from '@stridekin/core/clock';
import Fastify from 'fastify';
import {jwtVerify} from 'jose';
import {day} from './appStore';

export const PACKAGE_NAME = 'com.stridekin.app';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

export function createServiceAccount() {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const serviceAccount = {
    client_email: 'billing@stridekin.test',
    private_key: privateKey.export({type: 'pkcs8', format: 'pem'}),
  };
  return {publicKey, serviceAccount};
}

const asPlayWordsIt = sale => ({
  subscriptionState: `SUBSCRIPTION_STATE_${sale.state}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledgements ? 'ACKNOWLEDGED' : 'PENDING'}`,
  startTime:
    sale.state === 'PENDING' ? undefined : '2027-02-01T08:00:00.123456Z',
  linkedPurchaseToken: sale.replaces,
  externalAccountIdentifiers: {obfuscatedExternalAccountId: sale.buyer?.id},
  lineItems: [
    {
      productId: PRODUCT_IDS[sale.tier] ?? sale.tier,
      expiryTime: isoAt(day(sale.endsOnDay)),
      autoRenewingPlan: ['CANCELED', 'EXPIRED'].includes(sale.state)
        ? {}
        : {autoRenewEnabled: true},
    },
  ],
});

/** Answers on loopback as Google's token service and the Play API do. */
export async function startPlay() {
  const {publicKey, serviceAccount} = createServiceAccount();
  const accessToken = randomUUID();
  const sales = new Map();
  const play = {serviceAccount, failures: {}, paths: []};
  const app = Fastify();
  await app.register(formBody);

  app.addHook('onRequest', async ({url, method, headers}, reply) => {
    play.paths.push(url);
    const isSignedIn = headers.authorization === `Bearer ${accessToken}`;
    const status = isSignedIn ? play.failures[method] : 401;
    if (url !== '/token' && status) {
      return reply
        .status(status)
        .send({error: {code: status, message: 'Not now'}});
    }
  });
  app.post('/token', async ({body}, reply) =>
    jwtVerify(body.assertion, publicKey).then(
      () => ({access_token: accessToken, expires_in: 3600}),
      () =>
        reply
          .status(400)
          .send({error: 'invalid_grant', error_description: 'Bad key'}),
    ),
  );
  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({params}, reply) => {
    const sale = sales.get(params.token);
    reply.status(sale ? 200 : 400).send(sale ? asPlayWordsIt(sale) : {});
  });
  app.post(
    `${PURCHASES}/subscriptions/:product/tokens/:call`,
    ({params}, reply) => {
      const sale = sales.get(/^(.*):acknowledge$/.exec(params.call)[1]);
      sale.acknowledgements += Number(
        params.product === PRODUCT_IDS[sale.tier],
      );
      reply.status(204).send();
    },
  );
  const address = await app.listen({host: '127.0.0.1', port: 0});

  return Object.assign(play, {
    /** Sends every request here, whichever host it names. */
    fetch: (url, init) => fetch(address + new URL(url).pathname, init),
    /** Change the returned sale, and Play answers accordingly. */
    sell(buyer, changes = {}) {
      const sale = {
        token: randomUUID(),
        buyer,
        tier: 'lite',
        state: 'ACTIVE',
        endsOnDay: 30,
        acknowledgements: 0,
        ...changes,
      };
      sales.set(sale.token, sale);
      return sale;
    },
    close: () => app.close(),
  });
}
