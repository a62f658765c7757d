import { INITIAL_SCHEMA } from './migrations/001_initialSchema';
import { SHOT_TOTALS_SCHEMA } from './migrations/001_shotTotals';
import { runTransaction } from './transaction';

// `PRAGMA user_version` is the number of entries applied. Released entries never change.
const MIGRATIONS = [INITIAL_SCHEMA + SHOT_TOTALS_SCHEMA];

export class NewerSchemaError extends Error {}

/** Applies the pending `migrations` in one transaction, so a failure leaves the file unchanged. */
export const migrateSchema = async (connection, migrations = MIGRATIONS) => {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `user_version ${version} exceeds the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) return;

  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
};
