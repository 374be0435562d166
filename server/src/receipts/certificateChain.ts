// @peculiar/x509 requires this polyfill to be imported first.
import 'reflect-metadata';

import { X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';

import { assertReceipt } from './receiptError';

/** SHA-256 fingerprint of Apple Root CA - G3, which expires on 30 April 2039. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

/** These extensions distinguish App Store signing from other certificates under the same root. */
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

export interface VerifiedChain {
  publicKey: X509Certificate['publicKey'];
  /** Bounds of the period in which all three certificates are valid, in epoch milliseconds. */
  validFrom: number;
  validTo: number;
}

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const hasExtension = (certificate: X509Certificate, oid: string): boolean =>
  new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;

/** Verifies a JWS `x5c` header: the leaf, intermediate and root certificates as base64 DER. */
export const verifyCertificateChain = (x5c: string[], rootFingerprint: string): VerifiedChain => {
  const [leaf, intermediate, root] = x5c.map(
    entry => new X509Certificate(Buffer.from(entry, 'base64')),
  );
  assertReceipt(leaf && intermediate && root && x5c.length === 3, 'chain length is not 3');
  assertReceipt(root.fingerprint256 === rootFingerprint, 'root is not trusted');
  assertReceipt(isIssuedBy(intermediate, root), 'intermediate is not issued by the root');
  assertReceipt(intermediate.ca, 'intermediate is not a CA');
  assertReceipt(isIssuedBy(leaf, intermediate), 'leaf is not issued by the intermediate');
  assertReceipt(hasExtension(intermediate, WWDR_INTERMEDIATE_OID), 'intermediate lacks its OID');
  assertReceipt(hasExtension(leaf, RECEIPT_SIGNING_OID), 'leaf lacks its OID');

  const chain = [leaf, intermediate, root];
  return {
    publicKey: leaf.publicKey,
    validFrom: Math.max(...chain.map(certificate => Date.parse(certificate.validFrom))),
    validTo: Math.min(...chain.map(certificate => Date.parse(certificate.validTo))),
  };
};
