import {repairStoredLane} from '../../domain/looper';

export const readLoopLanes = async database =>
  (await database.query('SELECT * FROM loopLanes')).map(row =>
    repairStoredLane({...row, index: row.laneIndex, loop: row}),
  );

export const writeLoopLanes = (database, lanes) =>
  database.runTransaction(async ({run}) => {
    for (const {id, index, state, volume, mute, filePath, loop} of lanes) {
      await run(
        `INSERT OR REPLACE INTO loopLanes (
           id, laneIndex, state, volume, mute, filePath, lengthBars, bpm, beatsPerBar
         ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          id,
          index,
          state,
          volume,
          Number(mute),
          filePath,
          loop?.lengthBars ?? null,
          loop?.bpm ?? null,
          loop?.beatsPerBar ?? null,
        ],
      );
    }
  });
