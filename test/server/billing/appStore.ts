import {KeyObject, randomUUID} from 'node:crypto';
import * as x509 from '@peculiar/x509';
import {PRODUCT_IDS} from '@stridekin/core/billing/products';
import {DAY_MS} from '@stridekin/core/clock';
import {CompactSign} from 'jose';
import {TEST_START} from '../../support/testStart';

export const BUNDLE_ID = 'com.stridekin.app';
export const day = days => TEST_START + days * DAY_MS;

const CURVE = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const ORIGIN = {bundleId: BUNDLE_ID, environment: 'Production'};

async function issue({name, issuer, oid, ca, from = -1000, to = 1000}) {
  const keys = await crypto.subtle.generateKey(CURVE, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(day(from)),
    notAfter: new Date(day(to)),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: CURVE,
    extensions: [
      new x509.BasicConstraintsExtension(ca),
      ...(oid ? [new x509.Extension(oid, false, Uint8Array.of(5, 0))] : []),
    ],
  });
  return {keys, certificate};
}

export const createRoot = () => issue({name: 'Root', ca: true});

/** Signs as the App Store does, under this root. `faults` spoil its chain. */
export async function createAppStore(root, faults = {}) {
  const intermediate = await issue({
    name: 'Intermediate',
    issuer: root,
    oid: '1.2.840.113635.100.6.2.1',
    ca: true,
    ...faults.intermediate,
  });
  const leaf = await issue({
    name: 'Receipts',
    issuer: intermediate,
    oid: '1.2.840.113635.100.6.11.1',
    ca: false,
    ...faults.leaf,
  });
  const x5c = [leaf, intermediate, root].map(link =>
    link.certificate.toString('base64'),
  );
  const sign = content =>
    new CompactSign(Buffer.from(JSON.stringify(content)))
      .setProtectedHeader({alg: 'ES256', x5c})
      .sign(KeyObject.from(leaf.keys.privateKey));

  async function notification(transaction, renewal = {}) {
    const {signedDate, productId} = transaction;
    const data = {
      ...ORIGIN,
      signedTransactionInfo: await sign(transaction),
      signedRenewalInfo: await sign({
        autoRenewStatus: 1,
        autoRenewProductId: productId,
        signedDate,
        ...renewal,
      }),
    };
    return {signedPayload: await sign({signedDate, data})};
  }

  return {sign, notification, intermediate};
}

/** A first month of Lite, bought as the test begins. */
export const firstMonth = (user, changes = {}) => ({
  ...ORIGIN,
  originalTransactionId: randomUUID(),
  productId: PRODUCT_IDS.lite,
  appAccountToken: user.id,
  purchaseDate: day(0),
  expiresDate: day(30),
  signedDate: day(0),
  ...changes,
});
