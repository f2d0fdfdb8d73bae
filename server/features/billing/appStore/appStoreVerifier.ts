import type {X509Certificate} from '@peculiar/x509';
import type {Store} from '@stridekin/core/billing/products';
import {z} from 'zod';
import type {ReceiptVerifier} from '../ReceiptVerifier';
import {invalidReceipt} from '../refusals';
import {
  notificationSchema,
  renewalInfoSchema,
  toPurchase,
  toRenewal,
  transactionSchema,
  type Origin,
} from './payloads';
import {readSignedData} from './signedData';

interface AppStoreSettings {
  root: X509Certificate;
  bundleId: string;
  environments: string[];
}

const envelopeSchema = z.object({signedPayload: z.string().max(100_000)});

/** Needs no call to Apple: all that the App Store says is signed. */
export function createAppStoreVerifier({
  root,
  bundleId,
  environments,
}: AppStoreSettings): ReceiptVerifier {
  const isOurs = (origin: Origin) =>
    origin.bundleId === bundleId && environments.includes(origin.environment);

  async function readTransaction(jws: string) {
    const transaction = await readSignedData(root, jws, transactionSchema);
    return isOurs(transaction) ? toPurchase(transaction) : null;
  }

  return {
    store: 'app_store' satisfies Store,

    verify: readTransaction,

    // Each notification carries the whole state, so its type does not matter.
    async readNotification({body}) {
      const envelope = envelopeSchema.safeParse(body);
      if (!envelope.success) {
        throw invalidReceipt();
      }
      const {signedPayload} = envelope.data;
      const {data} = await readSignedData(
        root,
        signedPayload,
        notificationSchema,
      );
      if (!data?.signedTransactionInfo || !isOurs(data)) {
        return null;
      }
      const purchase = await readTransaction(data.signedTransactionInfo);
      if (!purchase || !data.signedRenewalInfo) {
        return purchase;
      }
      const info = await readSignedData(
        root,
        data.signedRenewalInfo,
        renewalInfoSchema,
      );
      return {...purchase, renewal: toRenewal(info)};
    },
  };
}
