import knex, { type Knex } from 'knex';

import type { Settings } from '../config/env';
import { migrationSource } from './migrations';

const MIGRATION_LOCK = 7_041_105;
const DATABASE_TIMEOUT_MS = 5000;

// Knex would otherwise write a failed query's values, receipts among them, into the error.
const shared = { compileSqlOnError: false, migrations: { migrationSource } };

function postgres(connectionString: string) {
  const db = knex({
    ...shared,
    client: 'pg',
    connection: { connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
    acquireConnectionTimeout: DATABASE_TIMEOUT_MS,
    pool: { min: 0, max: 10 },
    // Its own connection messages carry addresses. The request that fails is logged anyway.
    log: { warn() {} },
  });
  // Knex's lock is a table, which instances starting together would all try to create.
  const migrate = () =>
    db.transaction(async (transaction) => {
      await transaction.raw('select pg_advisory_xact_lock(?)', [MIGRATION_LOCK]);
      await transaction.migrate.latest({ migrationSource });
    });
  return { db, migrate };
}

function sqlite(filename: string) {
  const db = knex({
    ...shared,
    client: 'better-sqlite3',
    connection: { filename },
    useNullAsDefault: true,
  });
  async function migrate() {
    await db.raw('pragma journal_mode = wal');
    await db.migrate.latest();
  }
  return { db, migrate };
}

/** Connects and brings the tables up to date. */
export async function openDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'SQLITE_FILE'>,
): Promise<Knex> {
  const { DATABASE_URL, SQLITE_FILE } = settings;
  const { db, migrate } = DATABASE_URL ? postgres(DATABASE_URL) : sqlite(SQLITE_FILE);
  try {
    await migrate();
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
