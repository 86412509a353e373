import type { Knex } from 'knex';

/** Applied in order at start. Add to the end; never change one that has shipped. */
const MIGRATIONS: (Knex.Migration & { name: string })[] = [
  {
    name: '001-entitlements',
    up: (db) =>
      db.schema.createTable('entitlements', (table) => {
        table.text('install_id').primary();
        table.text('receipt_token').notNullable();
        table.text('tier').notNullable();
        table.timestamp('trial_ends_at');
        table.timestamp('paid_until');
      }),
    down: (db) => db.schema.dropTable('entitlements'),
  },
];

export const migrationSource: Knex.MigrationSource<(typeof MIGRATIONS)[number]> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ({ name }) => name,
  getMigration: async (migration) => migration,
};
