import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {X509Certificate} from '@peculiar/x509';
import {z} from 'zod';
import {readEnvironment, type Environment} from '../../environment';
import {createAppStoreVerifier} from './appStore/appStoreVerifier';
import {createPlayVerifier} from './play/playVerifier';
import type {ReceiptVerifier} from './ReceiptVerifier';

/** A path, whose file is read at start so that a wrong one is found at once. */
function fileSetting<Content>(read: (bytes: Buffer<ArrayBuffer>) => Content) {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue('unreadable');
      return z.NEVER;
    }
  });
}

function readServiceAccount(bytes: Buffer) {
  return z
    .object({
      client_email: z.string(),
      private_key: z.string().refine(createPrivateKey),
    })
    .parse(JSON.parse(bytes.toString()));
}

const appId = z.string().regex(/^[\w-]+(\.[\w-]+)+$/);

const appStoreVariables = {
  APP_STORE_BUNDLE_ID: appId.describe(
    "the iOS app's bundle id, such as com.stridekin.app",
  ),
  APP_STORE_ROOT_CERTIFICATE: fileSetting(
    bytes => new X509Certificate(bytes),
  ).describe("the full path of Apple's root certificate, AppleRootCA-G3.cer"),
  APP_STORE_ENVIRONMENTS: z
    .string()
    .default('Production')
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(z.enum(['Production', 'Sandbox'])))
    .describe('Production, Sandbox, or both with a comma between them'),
};

const playVariables = {
  PLAY_PACKAGE_NAME: appId.describe(
    "the Android app's package name, such as com.stridekin.app",
  ),
  PLAY_SERVICE_ACCOUNT: fileSetting(readServiceAccount).describe(
    "the full path of a Google service account's JSON key",
  ),
  PLAY_NOTIFICATION_SECRET: z
    .string()
    .regex(/^[\w-]{32,200}$/)
    .describe('32 or more random letters and digits'),
};

/** Null when none of a store's variables is set; with one, all must be right. */
function readStoreSettings<Shape extends Record<string, z.ZodType>>(
  variables: Shape,
  environment: Environment,
) {
  const isWanted = Object.keys(variables).some(name =>
    environment[name]?.trim(),
  );
  return isWanted ? readEnvironment(variables, environment) : null;
}

/** A verifier for each store that the operator has set up. */
export function configuredVerifiers(
  environment: Environment,
  fetchImplementation: typeof fetch,
): ReceiptVerifier[] {
  const apple = readStoreSettings(appStoreVariables, environment);
  const google = readStoreSettings(playVariables, environment);
  const verifiers = [];
  if (apple) {
    const settings = {
      root: apple.APP_STORE_ROOT_CERTIFICATE,
      bundleId: apple.APP_STORE_BUNDLE_ID,
      environments: apple.APP_STORE_ENVIRONMENTS,
    };
    verifiers.push(createAppStoreVerifier(settings));
  }
  if (google) {
    const settings = {
      packageName: google.PLAY_PACKAGE_NAME,
      serviceAccount: google.PLAY_SERVICE_ACCOUNT,
      notificationSecret: google.PLAY_NOTIFICATION_SECRET,
    };
    verifiers.push(createPlayVerifier(settings, fetchImplementation));
  }
  return verifiers;
}
