import { PRODUCT_IDS } from '../../contract/products';
import { createDevReceipt } from '../../dev/server/devReceipt';
import { createAppStoreVerifier } from '../src/receipts/appStoreVerifier';
import { createCertificateChain, generateKeys } from './helpers/certificateChain';
import {
  clock,
  DAY_MS,
  START_TIME,
  startProductionServer,
  startTestServer,
} from './helpers/fixtures';

const SIGNED_DATE = START_TIME - 10 * DAY_MS;
const COMMON_FIELDS = {
  signedDate: SIGNED_DATE,
  originalTransactionId: '1001',
  environment: 'Production',
};
const TRANSACTION = {
  ...COMMON_FIELDS,
  bundleId: 'app.listwren',
  productId: PRODUCT_IDS.monthly,
  expiresDate: START_TIME + DAY_MS,
};
const RENEWAL_INFO = { ...COMMON_FIELDS, gracePeriodExpiresDate: START_TIME + DAY_MS };
const ACCEPTED = { subscription: { id: 'Production:1001', isPaid: true } };
const LEAF_OID_DER = Buffer.from('060a2a864886f76364060b01', 'hex');

const chain = await createCertificateChain();
const untrustedChain = await createCertificateChain();
const { privateKey: unrelatedKey } = await generateKeys();

const createVerifier = ({ rootFingerprint }) =>
  createAppStoreVerifier({ bundleId: 'app.listwren', rootFingerprint, clock });
const verifier = createVerifier(chain);
const createRefusal = refusalReason => ({ subscription: null, refusalReason });
const encodeSegment = value => Buffer.from(JSON.stringify(value)).toString('base64url');

const verifyWithChain = async (overrides, header) => {
  const customChain = await createCertificateChain(overrides);
  return createVerifier(customChain).verifyReceipt(
    await customChain.signPayload(TRANSACTION, header),
  );
};
const verifyTransaction = async (fields, renewalInfo) =>
  verifier.verifyReceipt(await chain.signPayload({ ...TRANSACTION, ...fields }), renewalInfo);

describe('transaction', () => {
  test.each(Object.values(PRODUCT_IDS))('%s is accepted', async productId => {
    expect(await verifyTransaction({ productId })).toEqual(ACCEPTED);
  });

  test.each([
    [{ bundleId: 'com.example.other' }, 'bundleId does not match'],
    [{ productId: 'app.listwren.tip' }, 'productId is unknown'],
    [{ expiresDate: START_TIME }, 'subscription is expired'],
    [{ revocationDate: SIGNED_DATE }, 'transaction is revoked'],
    [{ environment: 'Xcode' }, 'environment is not accepted'],
    [{ environment: 'LocalTesting' }, 'environment is not accepted'],
    [{ expiresDate: undefined }, 'JWS is invalid'],
    [{ signedDate: undefined }, 'JWS is invalid'],
    [{ originalTransactionId: undefined }, 'JWS is invalid'],
  ])('%o is refused', async (fields, reason) => {
    expect(await verifyTransaction(fields)).toEqual(createRefusal(reason));
  });
});

describe('certificate chain', () => {
  const EXPIRED = { notAfter: SIGNED_DATE - 61_000 };

  test.each([
    ['a forged intermediate', { intermediate: { signingKey: unrelatedKey } }, /by the root/],
    ['a forged leaf', { leaf: { signingKey: unrelatedKey } }, /by the intermediate/],
    ['a wrong intermediate issuer', { intermediate: { issuerName: 'CN=X' } }, /by the root/],
    ['a wrong leaf issuer', { leaf: { issuerName: 'CN=X' } }, /by the intermediate/],
    ['an intermediate that is not a CA', { intermediate: { isCa: false } }, /not a CA/],
    ['no intermediate OID', { intermediate: { oid: null } }, /intermediate lacks/],
    ['no leaf OID', { leaf: { oid: null } }, /leaf lacks/],
    [
      'the leaf OID inside another extension',
      { leaf: { oid: '1.2.3.4', extensionValue: LEAF_OID_DER } },
      /leaf lacks/,
    ],
    ['an expired root', { root: EXPIRED }, /signedDate/],
    ['an expired intermediate', { intermediate: EXPIRED }, /signedDate/],
    ['an expired leaf', { leaf: EXPIRED }, /signedDate/],
    ['a leaf that is not yet valid', { leaf: { notBefore: SIGNED_DATE + 61_000 } }, /signedDate/],
  ])('%s is refused', async (_name, overrides, reason) => {
    expect(await verifyWithChain(overrides)).toEqual(createRefusal(expect.stringMatching(reason)));
  });

  test.each([
    ['expired after signing', { notAfter: SIGNED_DATE + DAY_MS }],
    ['became valid within 60 seconds of signing', { notBefore: SIGNED_DATE + 60_000 }],
  ])('a leaf that %s is accepted', async (_name, leaf) => {
    expect(await verifyWithChain({ leaf })).toEqual(ACCEPTED);
  });

  test.each([
    ['another root', untrustedChain.x5c, 'root is not trusted'],
    [
      'the trusted root appended to another chain',
      [...untrustedChain.x5c.slice(0, 2), chain.x5c[2]],
      'intermediate is not issued by the root',
    ],
    ['two certificates', chain.x5c.slice(0, 2), 'chain length is not 3'],
    ['four certificates', [...chain.x5c, chain.x5c[2]], 'chain length is not 3'],
    ['entries that are not certificates', ['a', 'b', 'c'], 'JWS is invalid'],
    ['no value', undefined, 'JWS is invalid'],
  ])('x5c with %s is refused', async (_name, x5c, reason) => {
    const receipt = await untrustedChain.signPayload(TRANSACTION, { x5c });
    expect(await verifier.verifyReceipt(receipt)).toEqual(createRefusal(reason));
  });
});

describe('signature', () => {
  const INVALID = createRefusal('JWS is invalid');

  test('a signature by another key is refused', async () => {
    const receipt = await chain.signPayload(TRANSACTION, {}, unrelatedKey);
    expect(await verifier.verifyReceipt(receipt)).toEqual(INVALID);
  });

  test('a modified payload is refused', async () => {
    const segments = (await chain.signPayload({ ...TRANSACTION, expiresDate: 0 })).split('.');
    const receipt = segments.with(1, encodeSegment(TRANSACTION)).join('.');
    expect(await verifier.verifyReceipt(receipt)).toEqual(INVALID);
  });

  test('an unsigned JWS is refused', async () => {
    const header = encodeSegment({ alg: 'none', x5c: chain.x5c });
    expect(await verifier.verifyReceipt(`${header}.${encodeSegment(TRANSACTION)}.`)).toEqual(
      INVALID,
    );
  });

  test('an algorithm other than ES256 is refused', async () => {
    expect(await verifyWithChain({ leaf: { curve: 'P-384' } }, { alg: 'ES384' })).toEqual(INVALID);
  });
});

describe('grace period of an expired transaction', () => {
  const verifyRenewal = async (fields, signer = chain) =>
    verifyTransaction(
      { expiresDate: START_TIME - DAY_MS },
      await signer.signPayload({ ...RENEWAL_INFO, ...fields }),
    );

  test('matching renewal info is accepted', async () => {
    expect(await verifyRenewal()).toEqual(ACCEPTED);
  });

  test.each([
    { gracePeriodExpiresDate: START_TIME },
    { gracePeriodExpiresDate: undefined },
    { originalTransactionId: '2002' },
    { environment: 'Sandbox' },
  ])('renewal info with %o is refused', async fields => {
    expect(await verifyRenewal(fields)).toEqual(createRefusal('subscription is expired'));
  });

  test('forged renewal info is refused', async () => {
    expect(await verifyRenewal({}, untrustedChain)).toEqual(createRefusal('root is not trusted'));
  });
});

describe('API', () => {
  test('a valid receipt lifts the free quota', async () => {
    const api = await startTestServer({}, verifier);
    const fields = { isPro: true, receipt: await chain.signPayload(TRANSACTION) };
    expect(await api.generateChecklists(4, fields)).toEqual([200, 200, 200, 200]);
  });

  test('a subscriber in a grace period is Pro', async () => {
    const api = await startTestServer({}, verifier);
    const { body } = await api.generateChecklist({
      isPro: true,
      receipt: await chain.signPayload({ ...TRANSACTION, expiresDate: 0 }),
      renewalInfo: await chain.signPayload(RENEWAL_INFO),
    });
    expect(Object.keys(body)).toEqual(['items']);
  });

  test.each([null, 'forged'])(
    'isPro with the receipt %j counts as free and is flagged',
    async receipt => {
      const api = await startTestServer({}, verifier);
      const fields = { isPro: true, receipt };
      await api.generateChecklists(2, fields);
      expect((await api.generateChecklist(fields)).body).toMatchObject({
        remaining: 0,
        receiptRefused: true,
      });
      expect((await api.generateChecklist(fields)).body).toMatchObject({
        code: 'quota',
        receiptRefused: true,
      });
      expect((await api.generateChecklist()).body).not.toHaveProperty('receiptRefused');
    },
  );

  test('a sandbox purchase is Pro within the unpaid budget', async () => {
    const api = await startTestServer({ UNPAID_DAILY_BUDGET: '4' }, verifier);
    const receipt = await chain.signPayload({ ...TRANSACTION, environment: 'Sandbox' });
    expect(await api.generateChecklists(5, { receipt })).toEqual([200, 200, 200, 200, 503]);
  });

  test('the production entry refuses stand-in receipts', async () => {
    const api = await startProductionServer({ NODE_ENV: 'development' });
    const generatedReceipt = await chain.signPayload({
      ...TRANSACTION,
      expiresDate: Date.now() + DAY_MS,
    });
    for (const receipt of [createDevReceipt('a'), generatedReceipt]) {
      expect((await api.generateChecklist({ isPro: true, receipt })).body.receiptRefused).toBe(
        true,
      );
    }
  });
});
