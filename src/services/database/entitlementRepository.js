export const loadEntitlements = async database => {
  const records = await database.query('SELECT * FROM entitlements', []);
  return records.map(record => ({
    productId: record.product_id,
    source: record.source,
    owned: Boolean(record.owned),
    verifiedAt: record.verified_at,
    isGrantedByStore: Boolean(record.is_granted_by_store),
    isGrantedByRecord: Boolean(record.is_granted_by_record),
    missingSince: record.missing_since,
  }));
};

export const saveEntitlements = (database, rows) =>
  database.runTransaction(async ({run}) => {
    for (const row of rows) {
      await run(
        `INSERT OR REPLACE INTO entitlements (
           product_id, source, owned, verified_at,
           is_granted_by_store, is_granted_by_record, missing_since
         ) VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [
          row.productId,
          row.source,
          Number(row.owned),
          row.verifiedAt,
          Number(row.isGrantedByStore),
          Number(row.isGrantedByRecord),
          row.missingSince,
        ],
      );
    }
  });
