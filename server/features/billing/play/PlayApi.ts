import {JWT} from 'google-auth-library';
import {storeUnavailable} from '../refusals';
import {playSubscriptionSchema, type PlaySubscription} from './subscription';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 8000;
/** How Play answers a token that is made up, another app's or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

export interface PlayAccess {
  packageName: string;
  serviceAccount: {client_email: string; private_key: string};
}

/** The two calls that we make to the Google Play Developer API. */
export class PlayApi {
  private readonly client: JWT;
  private readonly purchasesUrl: string;

  constructor(
    {packageName, serviceAccount}: PlayAccess,
    fetchImplementation: typeof fetch,
  ) {
    this.purchasesUrl = `${API}/applications/${packageName}/purchases`;
    // Unlike GoogleAuth, a JWT client never looks for the machine's credentials.
    this.client = new JWT({
      email: serviceAccount.client_email,
      key: serviceAccount.private_key,
      scopes: [SCOPE],
      transporterOptions: {fetchImplementation, timeout: TIMEOUT_MS},
    });
  }

  async findSubscription(token: string): Promise<PlaySubscription | null> {
    const path = `subscriptionsv2/tokens/${token}`;
    const {status, data} = await this.call('GET', path, NO_SUCH_PURCHASE);
    return NO_SUCH_PURCHASE.includes(status)
      ? null
      : playSubscriptionSchema.parse(data);
  }

  async acknowledge(productId: string, token: string): Promise<void> {
    await this.call(
      'POST',
      `subscriptions/${productId}/tokens/${token}:acknowledge`,
    );
  }

  private call(method: 'GET' | 'POST', path: string, expected: number[] = []) {
    return this.client
      .request({
        method,
        url: `${this.purchasesUrl}/${path}`,
        validateStatus: status => status < 300 || expected.includes(status),
      })
      .catch((error: Error) => {
        throw storeUnavailable(error.message);
      });
  }
}
