import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function certify(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(P256, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2200-01-01'),
    signingAlgorithm: P256,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Three certificates with the marks that Apple's verifier looks for. */
export async function createCertificateChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await certify('CN=Stand-in root', [authority]);
  const intermediate = await certify(
    'CN=Stand-in intermediate',
    [authority, new Extension('1.2.840.113635.100.6.2.1', false, DER_NULL)],
    root,
  );
  const leaf = await certify(
    'CN=Stand-in store',
    [new Extension('1.2.840.113635.100.6.11.1', false, DER_NULL)],
    intermediate,
  );
  return {
    root: root.der,
    signingKey: leaf.privateKey,
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
  };
}
