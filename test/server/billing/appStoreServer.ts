import {createAppStoreVerifier} from '../../../server/features/billing/appStore/appStoreVerifier';
import {startTestServer} from '../../support/testServer';
import {BUNDLE_ID, createAppStore, createRoot} from './appStore';

/** A server that trusts a root made here, and the App Store under that root. */
export function appStoreServerForThisFile() {
  const server = {};
  beforeAll(async () => {
    const root = await createRoot();
    const store = await createAppStore(root);
    const verifier = createAppStoreVerifier({
      root: root.certificate,
      bundleId: BUNDLE_ID,
      environments: ['Production'],
    });
    const services = {receiptVerifiers: [verifier]};
    const post = (user, receipt) =>
      user.post('/billing/receipts', {store: 'app_store', receipt});
    const deliver = body =>
      server.anonymous.post('/billing/notifications/app_store', body);
    Object.assign(server, await startTestServer({services}), {
      root,
      store,
      post,
      deliver,
      present: async (user, transaction) =>
        post(user, await store.sign(transaction)),
      notify: async (...news) => deliver(await store.notification(...news)),
    });
  });
  afterAll(() => server.stop?.());
  return server;
}
