export default `
CREATE TABLE entitlements (
  product_id TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('store', 'shared')),
  owned INTEGER NOT NULL,
  verified_at TEXT NOT NULL,
  is_granted_by_store INTEGER NOT NULL,
  is_granted_by_record INTEGER NOT NULL,
  missing_since TEXT,
  PRIMARY KEY (product_id, source)
);
`;
