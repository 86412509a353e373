import type { Knex } from 'knex';

import type { Grant } from './grant';

export async function saveEntitlement(db: Knex, installId: string, token: string, grant: Grant) {
  await db('entitlements')
    .insert({
      install_id: installId,
      receipt_token: token,
      tier: grant.tier,
      trial_ends_at: grant.trialEndsAt,
      paid_until: grant.paidUntil,
    })
    .onConflict('install_id')
    .merge();
}
