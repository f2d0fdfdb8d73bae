import {BasicConstraintsExtension, X509Certificate} from '@peculiar/x509';
import {
  compactVerify,
  decodeJwt,
  decodeProtectedHeader,
  importX509,
} from 'jose';
import {z} from 'zod';
import {invalidReceipt} from '../refusals';

// Apple's root also vouches for every developer's certificates. These two marks
// tell the App Store's own chain from theirs.
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ALGORITHM = 'ES256';

const certificate = z.base64().transform(text => new X509Certificate(text));
/** The third is the sender's copy of the root, which proves nothing. */
const chainSchema = z.tuple([certificate, certificate, z.string()]);
const datedSchema = z.object({signedDate: z.int()});

async function isSignedUnder(root: X509Certificate, jws: string) {
  const [leaf, intermediate] = chainSchema.parse(
    decodeProtectedHeader(jws).x5c,
  );
  const key = await importX509(leaf.toString('pem'), ALGORITHM);
  await compactVerify(jws, key, {algorithms: [ALGORITHM]});

  // A receipt may outlive the certificate that signed it.
  const {signedDate} = datedSchema.parse(decodeJwt(jws));
  const wasValid = ({notBefore, notAfter}: X509Certificate) =>
    notBefore.getTime() <= signedDate && signedDate <= notAfter.getTime();

  return (
    [leaf, intermediate, root].every(wasValid) &&
    leaf.getExtension(RECEIPT_SIGNER_OID) !== null &&
    intermediate.getExtension(INTERMEDIATE_OID) !== null &&
    (await hasIssued(root, intermediate)) &&
    (await hasIssued(intermediate, leaf))
  );
}

async function hasIssued(issuer: X509Certificate, issued: X509Certificate) {
  return (
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    issued.issuer === issuer.subject &&
    issued.verify({publicKey: issuer.publicKey, signatureOnly: true})
  );
}

/** The content of a JWS that the App Store signed. Anything else is refused. */
export async function readSignedData<Schema extends z.ZodType>(
  root: X509Certificate,
  jws: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const isGenuine = await isSignedUnder(root, jws).catch(() => false);
  const content = isGenuine ? schema.safeParse(decodeJwt(jws)) : undefined;
  if (!content?.success) {
    throw invalidReceipt();
  }
  return content.data;
}
