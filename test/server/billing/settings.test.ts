import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {configuredVerifiers} from '../../../server/features/billing/configuredVerifiers';
import {
  BUNDLE_ID,
  createAppStore,
  createRoot,
  day,
  firstMonth,
} from './appStore';
import {createServiceAccount, PACKAGE_NAME} from './playServer';

const folder = mkdtempSync(path.join(tmpdir(), 'stridekin-stores-'));
const file = name => path.join(folder, name);
const APPLE = {
  APP_STORE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_ROOT_CERTIFICATE: file('root.cer'),
};
const GOOGLE = {
  PLAY_PACKAGE_NAME: PACKAGE_NAME,
  PLAY_SERVICE_ACCOUNT: file('key.json'),
  PLAY_NOTIFICATION_SECRET: 'a'.repeat(32),
};
const noNetwork = () => Promise.reject(new Error('No call is expected.'));
const verifiersFor = environment => configuredVerifiers(environment, noNetwork);

let root;
beforeAll(async () => {
  root = await createRoot();
  const {serviceAccount} = createServiceAccount();
  writeFileSync(file('root.cer'), Buffer.from(root.certificate.rawData));
  writeFileSync(file('root.pem'), root.certificate.toString('pem'));
  writeFileSync(file('key.json'), JSON.stringify(serviceAccount));
  writeFileSync(
    file('cut.json'),
    JSON.stringify({...serviceAccount, private_key: 'MIIE'}),
  );
});
afterAll(() => rmSync(folder, {recursive: true}));

test.each([
  [[], {PLAY_PACKAGE_NAME: ' '}],
  [['app_store'], APPLE],
  [['app_store', 'play'], {...APPLE, ...GOOGLE}],
])(
  'only the stores that are set up are on offer: %j',
  (stores, environment) => {
    expect(verifiersFor(environment).map(({store}) => store)).toEqual(stores);
  },
);

test.each(['root.cer', 'root.pem'])(
  '%s verifies a sandbox receipt once that is allowed',
  async name => {
    const [verifier] = verifiersFor({
      ...APPLE,
      APP_STORE_ROOT_CERTIFICATE: file(name),
      APP_STORE_ENVIRONMENTS: 'Production, Sandbox',
    });
    const store = await createAppStore(root);
    const receipt = await store.sign(firstMonth({}, {environment: 'Sandbox'}));
    expect((await verifier.verify(receipt, day(0))).period.tier).toBe('lite');
  },
);

test.each([
  ['APP_STORE_BUNDLE_ID', undefined],
  ['APP_STORE_ROOT_CERTIFICATE', undefined],
  ['APP_STORE_ROOT_CERTIFICATE', file('missing.cer')],
  ['APP_STORE_ROOT_CERTIFICATE', file('key.json')],
  ['APP_STORE_ENVIRONMENTS', 'Xcode'],
  ['PLAY_SERVICE_ACCOUNT', undefined],
  ['PLAY_SERVICE_ACCOUNT', file('cut.json')],
  ['PLAY_NOTIFICATION_SECRET', 'short'],
])('a missing or wrong %s is named in one sentence', (name, value) => {
  expect(() => verifiersFor({...APPLE, ...GOOGLE, [name]: value})).toThrow(
    new RegExp(`^Set ${name} to (?!undefined).+\\.$`),
  );
});
