import * as z from 'zod/mini';

import { TIERS, type Entitlement } from '@/domain/entitlement/types';

const instant = z.iso.datetime();

export const grantSchema = z.object({
  tier: z.enum(TIERS),
  trialEndsAt: z.nullable(instant),
  paidUntil: z.nullable(instant),
});

export const entitlementSchema: z.ZodMiniType<Entitlement> = z.extend(grantSchema, {
  installId: z.string(),
  lastVerifiedAt: z.nullable(instant),
  receipt: z.nullable(z.string()),
  clockSeenAt: instant,
  clockSetBackMs: z.number().check(z.nonnegative()),
});
