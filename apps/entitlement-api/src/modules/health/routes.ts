import type { FastifyInstance } from 'fastify';
import type { Knex } from 'knex';

import type { Stores } from '../entitlement/grant';

export function healthRoutes(app: FastifyInstance, db: Knex, stores: Stores) {
  app.get('/health', { config: { rateLimit: false } }, async () => {
    await db.raw('select 1');
    return { status: 'ok', stores: { ios: Boolean(stores.ios), android: Boolean(stores.android) } };
  });
}
