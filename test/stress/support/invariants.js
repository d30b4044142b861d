import fs from 'node:fs';
import {EFFECTS} from '../../../src/domain/effects';
import {resolveDocumentPath} from '../../../src/services/documentFiles';
import {selectAccess} from '../../../src/stores/slices/entitlements/selectors';
import {selectRecorderAccess} from '../../../src/stores/slices/recorder/selectors';

export const WRITE_ERROR_MESSAGE = 'database or disk is full';

// The refusals and reports that the random actions can rightly cause.
const EXPECTED_ERROR_TEXTS = [
  WRITE_ERROR_MESSAGE,
  'Recording stopped because the audio device',
  'Recording stopped because a call',
  'Allow the microphone',
  'The microphone is not available',
  'The audio device is not available',
  'Storage is low',
  'could not be saved for offline use',
  'Stop the recording first',
  'Arm a track first',
  'The track is no longer open',
  'It has been deleted',
  'Record a take or import a song first',
  // After a kill between deleting the only project and saving its replacement.
  'Your library was found empty',
];

const ACCESS_SELECTORS_BY_COMMAND = {
  setChain: selectAccess,
  setMicModel: selectAccess,
  arm: selectRecorderAccess,
  freeze: selectRecorderAccess,
  setProject: selectRecorderAccess,
};

export const listLockedProcessors = (state, {name, strings}) => {
  const access = ACCESS_SELECTORS_BY_COMMAND[name]?.(state);
  const isLocked = text =>
    text === 'micModel'
      ? !access.hasMicModeling
      : EFFECTS.some(({id}) => id === text) &&
        !access.unlockedEffectTypes.includes(text);
  return access ? strings.filter(isLocked) : [];
};

export const expectNoErrors = ({notices, violations}) => {
  const unexpectedNotices = notices.filter(
    ({kind, message}) =>
      kind === 'error' &&
      !EXPECTED_ERROR_TEXTS.some(text => message.includes(text)),
  );
  expect([...violations, ...unexpectedNotices]).toEqual([]);
};

export const expectFileForEveryRow = async ({phone}) => {
  const {database, files} = phone.services;
  // Inside a transaction, so that no row changes between the query and the check.
  const missingRows = await database.runTransaction(async ({query}) => {
    const rows = await query(`
      SELECT filePath FROM clips
      UNION SELECT frozenFilePath FROM tracks
      UNION SELECT localPath FROM backingTracks
      UNION SELECT filePath FROM loopLanes`);
    return rows.filter(
      ({filePath}) =>
        filePath && !fs.existsSync(resolveDocumentPath(files, filePath)),
    );
  });
  expect(missingRows).toEqual([]);
};
