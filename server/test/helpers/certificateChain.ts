import 'reflect-metadata';

import { webcrypto, X509Certificate } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const DER_NULL = Buffer.from('0500', 'hex');

export const generateKeys = (namedCurve = 'P-256') =>
  webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, ['sign', 'verify']);

const createCertificate = async ({ issuer, subject, isCa, oid, ...overrides }) => {
  const keys = await generateKeys(overrides.curve);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: overrides.issuerName ?? issuer?.subject ?? subject,
      publicKey: keys.publicKey,
      signingKey: overrides.signingKey ?? issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
      notBefore: new Date(overrides.notBefore ?? '2020-01-01'),
      notAfter: new Date(overrides.notAfter ?? '2045-01-01'),
      extensions: [
        new BasicConstraintsExtension(isCa),
        ...(oid ? [new Extension(oid, false, overrides.extensionValue ?? DER_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
};

/** Generates a chain with the structure of Apple's. `overrides` changes single certificates. */
export const createCertificateChain = async (overrides = {}) => {
  const root = await createCertificate({
    subject: 'CN=Root',
    isCa: true,
    curve: 'P-384',
    ...overrides.root,
  });
  const intermediate = await createCertificate({
    subject: 'CN=Intermediate',
    issuer: root,
    isCa: true,
    curve: 'P-384',
    oid: INTERMEDIATE_OID,
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    subject: 'CN=Leaf',
    issuer: intermediate,
    isCa: false,
    oid: LEAF_OID,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    x5c,
    rootFingerprint: new X509Certificate(root.der).fingerprint256,
    signPayload: (payload, header, key = leaf.privateKey) =>
      new CompactSign(Uint8Array.from(Buffer.from(JSON.stringify(payload))))
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(key),
  };
};
