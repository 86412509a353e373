import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import type { Entitlement } from '@/domain/entitlement/types';
import type { BillingService } from '@/services/billing/types';
import { httpEntitlements } from '@/services/entitlement/http';
import { createSubscription } from '@/store/subscription';

import {
  googleError,
  inDays,
  iso,
  playSubscription,
  startFakeStores,
  storesAt,
} from './support/fake-stores';
import { startServer } from './support/server';

const fakes = await startFakeStores();
const server = await startServer(storesAt(fakes.access));
after(() => Promise.all([server.close(), fakes.close()]));

/** The app's own subscription store and HTTP client. Only the phone's store sheet is faked. */
function phone(platform: 'ios' | 'android', receipt: string, installId: string) {
  const finished: string[] = [];
  const billing = {
    purchase: async () => ({ kind: 'bought', receipt }),
    restore: async () => receipt,
    currentReceipt: async () => receipt,
    finish: async (done) => void finished.push(done),
  } as BillingService;
  const now = () => new Date().toISOString();
  let cached: Entitlement | null = null;
  const subscription = createSubscription({
    shop: {
      kind: 'open',
      billing,
      entitlements: httpEntitlements({ baseUrl: server.url, platform, billing, now }),
    },
    record: { read: async () => cached, write: async (value) => void (cached = value) },
    now,
    newInstallId: () => installId,
  });
  after(subscription.forget);
  const seen = () => {
    const { access, notice } = subscription.store.getState();
    return [access.kind, notice];
  };
  return { ...subscription, seen, finished };
}

test('the app buys a trial, sits out an outage and a refusal, renews and is refunded', async () => {
  const purchase = fakes.buyFromGoogle('ACTIVE', {
    offerPhase: { freeTrial: {} },
    expiryTime: iso(7),
  });
  const app = phone('android', purchase.receipt, 'android-phone');

  assert.equal(await app.purchase(), true);
  assert.deepEqual(app.seen(), ['trial', null]);
  assert.deepEqual(app.finished, [purchase.receipt]);

  const steps = [
    [googleError(503, 'backendError'), ['trial', null]],
    [googleError(404, 'notFound'), ['trial', 'refused']],
    [playSubscription('ACTIVE'), ['paid', null]],
    [playSubscription('EXPIRED', { expiryTime: iso(-1) }), ['lapsed', null]],
  ] as const;
  for (const [answer, expected] of steps) {
    purchase.answerWith(answer);
    await app.refresh();
    assert.deepEqual(app.seen(), expected);
  }
  assert.equal((await server.rowsOf('android-phone'))[0]?.tier, 'free');
});

test('the app restores an App Store purchase on a new phone', async () => {
  const { receipt } = await fakes.buyFromApple({
    bought: { expiresDate: inDays(-60) },
    latest: { expiresDate: inDays(12) },
  });
  const app = phone('ios', receipt, 'new-iphone');
  assert.equal(await app.restore(), true);
  assert.deepEqual(app.seen(), ['paid', null]);
  assert.equal((await server.rowsOf('new-iphone'))[0]?.paid_until, iso(12));
});

test('the app neither grants nor finishes a purchase that the server refuses', async () => {
  const app = phone('ios', 'made-up', 'refused-iphone');
  assert.equal(await app.purchase(), false);
  assert.deepEqual(app.seen(), ['free', 'refused']);
  assert.deepEqual(app.finished, []);
});
