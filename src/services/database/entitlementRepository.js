export const readEntitlements = async database => {
  const records = await database.query('SELECT * FROM entitlements', []);
  return records.map(record => ({
    ...record,
    owned: Boolean(record.owned),
    isGrantedByStore: Boolean(record.isGrantedByStore),
    isGrantedByRecord: Boolean(record.isGrantedByRecord),
  }));
};

export const writeEntitlements = (database, rows) =>
  database.runTransaction(async ({run}) => {
    for (const row of rows) {
      await run(
        `INSERT OR REPLACE INTO entitlements (
           productId, source, owned, verifiedAt,
           isGrantedByStore, isGrantedByRecord, missingSince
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
