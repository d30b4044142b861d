import {getMidiTarget} from '../../domain/midi/targets';

export const readMidiMappings = async database => {
  const rows = await database.query(
    'SELECT * FROM midiMappings ORDER BY message, channel, number',
  );
  return rows.filter(row => getMidiTarget(row.target));
};

/** Replaces any mapping that has the same ID or the same control. */
export const writeMidiMapping = (
  database,
  {id, message, channel, number, target, pedalKind},
) =>
  database.run(
    'INSERT OR REPLACE INTO midiMappings (id, message, channel, number, target, pedalKind) VALUES (?, ?, ?, ?, ?, ?)',
    [id, message, channel, number, target, pedalKind],
  );

export const removeMidiMapping = (database, mappingId) =>
  database.run('DELETE FROM midiMappings WHERE id = ?', [mappingId]);
