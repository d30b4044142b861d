import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import {chainSchema} from '../../domain/chain';
import {createUserPreset} from '../../domain/presets';

/** A row whose chain is invalid stays in the table, and its name is returned in `damagedNames`. */
export const readUserPresets = async database => {
  const presets = [];
  const damagedNames = [];
  for (const row of await database.query('SELECT * FROM presets')) {
    const chain = attempt(() => chainSchema.parse(JSON.parse(row.chain)));
    if (isError(chain)) {
      damagedNames.push(row.name);
    } else {
      presets.push(createUserPreset({...row, chain}));
    }
  }
  return {presets, damagedNames};
};

export const writePreset = (database, {id, name, chain, updatedAt}) =>
  database.run(
    'INSERT OR REPLACE INTO presets (id, name, chain, updatedAt) VALUES (?, ?, ?, ?)',
    [id, name, JSON.stringify(chain), updatedAt],
  );

const deletePresetRow = async (transaction, presetId, replacementId) => {
  await transaction.run(
    'UPDATE favorites SET presetId = ? WHERE presetId = ?',
    [replacementId, presetId],
  );
  await transaction.run('DELETE FROM presets WHERE id = ?', [presetId]);
};

export const removePreset = (database, presetId) =>
  database.runTransaction(transaction =>
    deletePresetRow(transaction, presetId, null),
  );

/** Writes `preset`, deletes `replacedId` and moves its favorites to `preset`. */
export const replacePreset = (database, replacedId, preset) =>
  database.runTransaction(async transaction => {
    await deletePresetRow(transaction, replacedId, preset.id);
    await writePreset(transaction, preset);
  });

/** Returns four preset IDs or nulls. */
export const readFavoriteIds = async database =>
  (await database.query('SELECT presetId FROM favorites ORDER BY slot')).map(
    row => row.presetId,
  );

export const writeFavorite = (database, {slot, presetId}) =>
  database.run('UPDATE favorites SET presetId = ? WHERE slot = ?', [
    presetId,
    slot,
  ]);
