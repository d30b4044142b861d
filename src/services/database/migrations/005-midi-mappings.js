// pedalKind is NULL for a knob, and for a switch until its second press shows its kind.
export default `
CREATE TABLE midiMappings (
  id TEXT PRIMARY KEY NOT NULL,
  message TEXT NOT NULL CHECK (message IN ('cc', 'note', 'program')),
  channel INTEGER NOT NULL CHECK (channel BETWEEN 1 AND 16),
  number INTEGER NOT NULL CHECK (number BETWEEN 0 AND 127),
  target TEXT NOT NULL,
  pedalKind TEXT,
  UNIQUE (message, channel, number)
);
`;
