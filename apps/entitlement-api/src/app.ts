import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError } from 'fastify';

import type { Settings } from './config/env';
import { openDatabase } from './db/database';
import { loggerFor, type LogStream } from './logging';
import type { Stores } from './modules/entitlement/grant';
import { entitlementRoutes } from './modules/entitlement/routes';
import { healthRoutes } from './modules/health/routes';

const BODY_LIMIT_BYTES = 20 * 1024;

export async function buildApp(settings: Settings, stores: Stores, log: LogStream) {
  const app = Fastify({
    logger: loggerFor(log),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: settings.DEADLINE_MS,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
  });
  await app.register(rateLimit, { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status === 429)
      return reply.code(429).send({ error: 'rateLimited', message: error.message });
    if (status < 500)
      return reply.code(status).send({ error: 'badRequest', message: error.message });
    request.log.error({ err: error }, 'no answer from a store or the database');
    const message = 'The subscription cannot be checked right now.';
    return reply.code(503).send({ error: 'unavailable', message });
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (_request, reply) =>
    reply.code(404).send({ error: 'notFound', message: 'There is no such route.' }),
  );

  const db = await openDatabase(settings);
  app.addHook('onClose', () => db.destroy());
  healthRoutes(app, db, stores);
  entitlementRoutes(app, db, stores, settings.DEADLINE_MS);
  return app;
}
