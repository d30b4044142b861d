import attempt from 'lodash/attempt';
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import {
  backingTrackSchema,
  clipSchema,
  pendingTakeSchema,
  projectSchema,
  trackSchema,
} from '../../domain/recorder/schemas';
import {createCodedError} from '../../utils/errors';

// A project is its row with `tracks` (each with its `clips`), `pendingTakes` and `backingTrack`.

const IN_PROJECT_TRACKS =
  'trackId IN (SELECT id FROM tracks WHERE projectId = ?)';

// Parents come before their children. A schema's fields are the columns that are read and written.
const TABLES = {
  projects: {
    schema: projectSchema,
    condition: 'id = ?',
    listRecords: project => [project],
  },
  tracks: {
    schema: trackSchema,
    condition: 'projectId = ?',
    listRecords: project => project.tracks,
  },
  clips: {
    schema: clipSchema,
    condition: IN_PROJECT_TRACKS,
    listRecords: project => project.tracks.flatMap(track => track.clips),
  },
  pendingTakes: {
    schema: pendingTakeSchema,
    condition: IN_PROJECT_TRACKS,
    listRecords: project => project.pendingTakes,
  },
  backingTracks: {
    schema: backingTrackSchema,
    condition: 'projectId = ?',
    listRecords: ({backingTrack}) => (backingTrack ? [backingTrack] : []),
  },
};

const JSON_COLUMNS = ['loopRegion', 'punchRegion', 'chain', 'fades'];

const encodeValue = (value, column) => {
  if (JSON_COLUMNS.includes(column)) {
    return JSON.stringify(value);
  }
  return typeof value === 'boolean' ? Number(value) : value;
};

// Invalid JSON gives an Error, which the schema then replaces with the field's default.
const decodeValue = (value, column) =>
  JSON_COLUMNS.includes(column) ? attempt(JSON.parse, value) : value;

/** A row that cannot be read is left out and counted. It stays in its table, which keeps its file. */
export const readProject = async (database, projectId) => {
  const records = {};
  let damagedRowCount = 0;
  for (const [table, {schema, condition}] of Object.entries(TABLES)) {
    const rows = await database.query(
      `SELECT * FROM ${table} WHERE ${condition} ORDER BY rowid`,
      [projectId],
    );
    records[table] = rows.flatMap(
      row => schema.safeParse(mapValues(row, decodeValue)).data ?? [],
    );
    damagedRowCount += rows.length - records[table].length;
  }
  if (records.projects.length === 0) {
    throw createCodedError(
      'projectMissing',
      `No project has the ID ${projectId}`,
    );
  }
  const project = {
    ...records.projects[0],
    tracks: sortBy(records.tracks, 'index').map(track => ({
      ...track,
      clips: records.clips.filter(clip => clip.trackId === track.id),
    })),
    pendingTakes: records.pendingTakes,
    backingTrack: records.backingTracks[0] ?? null,
  };
  return {project, damagedRowCount};
};

// Not INSERT OR REPLACE, whose delete would cascade to the row's children.
const createUpsertSql = (table, columns) => {
  const names = columns.map(column => `"${column}"`);
  const assignments = names.map(name => `${name} = excluded.${name}`);
  return `INSERT INTO ${table} (${names}) VALUES (${names.map(() => '?')})
    ON CONFLICT (id) DO UPDATE SET ${assignments}`;
};

const writeTableChanges = async (transaction, table, savedRecords, records) => {
  const columns = Object.keys(TABLES[table].schema.shape);
  const savedById = keyBy(savedRecords, 'id');
  const isChanged = record =>
    record !== savedById[record.id] &&
    columns.some(
      column => !isEqual(record[column], savedById[record.id]?.[column]),
    );

  for (const {id} of differenceBy(savedRecords, records, 'id')) {
    await transaction.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
  }
  for (const record of records.filter(isChanged)) {
    await transaction.run(
      createUpsertSql(table, columns),
      columns.map(column => encodeValue(record[column], column)),
    );
  }
};

/** Writes, in one transaction, the rows that differ from `savedProject` (null for a new project). */
export const writeProject = (database, project, savedProject) =>
  database.runTransaction(async transaction => {
    for (const [table, {listRecords}] of Object.entries(TABLES)) {
      await writeTableChanges(
        transaction,
        table,
        savedProject ? listRecords(savedProject) : [],
        listRecords(project),
      );
    }
    await transaction.run('UPDATE projects SET updatedAt = ? WHERE id = ?', [
      new Date().toISOString(),
      project.id,
    ]);
  });

export const writeProjectName = (database, projectId, name) =>
  database.run('UPDATE projects SET name = ? WHERE id = ?', [name, projectId]);

export const removeProject = (database, projectId) =>
  database.run('DELETE FROM projects WHERE id = ?', [projectId]);

/** Returns [{id, name, updatedAt, trackCount, durationSec, pendingTakeCount}], newest first. */
export const readProjectSummaries = database =>
  database.query(`
    SELECT
      projects.id,
      projects.name,
      updatedAt,
      COUNT(DISTINCT tracks.id) AS trackCount,
      COUNT(DISTINCT pendingTakes.id) AS pendingTakeCount,
      MAX(
        IFNULL(MAX(clips.startSample + lengthSamples), 0) * 1.0 / sampleRate,
        IFNULL(MAX(backingTracks.durationSec), 0)
      ) AS durationSec
    FROM projects
    LEFT JOIN tracks ON tracks.projectId = projects.id
    LEFT JOIN clips ON clips.trackId = tracks.id
    LEFT JOIN pendingTakes ON pendingTakes.trackId = tracks.id
    LEFT JOIN backingTracks ON backingTracks.projectId = projects.id
    GROUP BY projects.id
    ORDER BY updatedAt DESC`);

/** Returns every file path that a row of any project refers to. */
export const readStoredFilePaths = async database => {
  const rows = await database.query(`
    SELECT filePath FROM clips
    UNION SELECT filePath FROM pendingTakes
    UNION SELECT frozenFilePath FROM tracks WHERE frozen
    UNION SELECT localPath FROM backingTracks`);
  return rows.map(row => row.filePath);
};
