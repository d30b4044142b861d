// Factory presets are read from the bundle, so favorites.presetId has no foreign key.
export default `
CREATE TABLE presets (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  chain TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE favorites (
  slot INTEGER PRIMARY KEY CHECK (slot BETWEEN 1 AND 4),
  presetId TEXT
);

INSERT INTO favorites (slot, presetId) VALUES
  (1, 'factory-velvet-ballad'),
  (2, 'factory-hard-tune'),
  (3, 'factory-slapback'),
  (4, NULL);
`;
