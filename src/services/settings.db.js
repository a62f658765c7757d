import { TABLES } from '../constants/tables.constants';

export const SETTINGS_ROW_ID = 1;

export const getSettings = (sql) => sql.getRow(TABLES.SETTINGS, SETTINGS_ROW_ID);

export const updateSettings = (database, changes) =>
  database.write([TABLES.SETTINGS], (sql) =>
    sql.updateRow(TABLES.SETTINGS, SETTINGS_ROW_ID, changes),
  );

/**
 * Records the store's answer. An inactive entitlement removes Pro only when it was revoked, because
 * a stale store cache also reports no purchases.
 */
export const saveEntitlement = async (database, { active, source, reason }) => {
  if (reason === 'cancelled') return;
  const isConclusive = active || reason === 'revoked';
  await updateSettings(database, {
    lastEntitlementCheck: Date.now(),
    ...(isConclusive && { proUnlocked: active, proSource: source }),
  });
};
