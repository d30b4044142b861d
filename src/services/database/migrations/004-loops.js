// An empty lane has no filePath, lengthBars, bpm or beatsPerBar.
export default `
CREATE TABLE loopLanes (
  id TEXT PRIMARY KEY NOT NULL,
  laneIndex INTEGER NOT NULL UNIQUE CHECK (laneIndex BETWEEN 0 AND 3),
  state TEXT NOT NULL,
  volume REAL NOT NULL,
  mute INTEGER NOT NULL,
  filePath TEXT,
  lengthBars INTEGER,
  bpm INTEGER,
  beatsPerBar INTEGER
);
`;
