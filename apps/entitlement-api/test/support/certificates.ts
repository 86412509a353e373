import 'reflect-metadata';

import { KeyObject, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const ASN1_NULL = new Uint8Array([5, 0]);

interface Issuer {
  subject: string;
  key: webcrypto.CryptoKey;
}

async function certificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const { rawData } = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter: new Date(Date.now() + YEAR_MS),
    extensions,
  });
  return { subject, key: keys.privateKey, der: Buffer.from(rawData) };
}

/** A new chain of the shape that Apple signs with, and a function that signs under it. */
export async function makeSigner() {
  const authority = new BasicConstraintsExtension(true);
  const mark = (oid: string) => new Extension(`1.2.840.113635.100.6.${oid}`, false, ASN1_NULL);
  const root = await certificate('CN=Test root', [authority]);
  const intermediate = await certificate('CN=Test intermediate', [authority, mark('2.1')], root);
  const leaf = await certificate('CN=Test leaf', [mark('11.1')], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  const key = KeyObject.from(leaf.key);
  return {
    root: root.der,
    sign: (payload: object) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(key),
  };
}
