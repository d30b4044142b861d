// File paths are relative to the documents directory. Regions, chains and fades are JSON.
export default `
CREATE TABLE projects (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  bpm INTEGER NOT NULL,
  sampleRate INTEGER NOT NULL CHECK (sampleRate IN (44100, 48000)),
  loopRegion TEXT NOT NULL,
  isLoopEnabled INTEGER NOT NULL,
  punchRegion TEXT NOT NULL,
  isPunchEnabled INTEGER NOT NULL,
  createdAt TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ')),
  updatedAt TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ'))
);

CREATE TABLE tracks (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  "index" INTEGER NOT NULL CHECK ("index" IN (0, 1, 2, 3, 4, 5, 6, 7)),
  name TEXT NOT NULL,
  volume REAL NOT NULL,
  pan REAL NOT NULL,
  mute INTEGER NOT NULL,
  solo INTEGER NOT NULL,
  armed INTEGER NOT NULL,
  inputChannelIndex INTEGER,
  chain TEXT NOT NULL,
  hasOwnChain INTEGER NOT NULL,
  frozen INTEGER NOT NULL,
  frozenFilePath TEXT,
  frozenChainKey TEXT,
  UNIQUE (projectId, "index"),
  CHECK (frozen = (frozenFilePath IS NOT NULL))
);

CREATE TABLE clips (
  id TEXT PRIMARY KEY NOT NULL,
  trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
  filePath TEXT NOT NULL,
  startSample INTEGER NOT NULL,
  lengthSamples INTEGER NOT NULL,
  offsetSamples INTEGER NOT NULL,
  gain REAL NOT NULL,
  fades TEXT NOT NULL
);

CREATE INDEX clipsByTrack ON clips (trackId);

CREATE TABLE pendingTakes (
  id TEXT PRIMARY KEY NOT NULL,
  trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
  filePath TEXT NOT NULL,
  startSample INTEGER NOT NULL
);

CREATE TABLE backingTracks (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  sourceUri TEXT NOT NULL,
  localPath TEXT NOT NULL,
  durationSec REAL NOT NULL,
  isStereo INTEGER NOT NULL,
  volume REAL NOT NULL,
  mute INTEGER NOT NULL,
  voiceCancelled INTEGER NOT NULL,
  keepsBass INTEGER NOT NULL
);
`;
