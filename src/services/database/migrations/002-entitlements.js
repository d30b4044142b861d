export default `
CREATE TABLE entitlements (
  productId TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('store', 'shared')),
  owned INTEGER NOT NULL,
  verifiedAt TEXT NOT NULL,
  isGrantedByStore INTEGER NOT NULL,
  isGrantedByRecord INTEGER NOT NULL,
  missingSince TEXT,
  PRIMARY KEY (productId, source)
);
`;
