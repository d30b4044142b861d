import uuid from 'react-native-uuid';
import {
  readStoredFilePaths,
  writeProject,
} from '../../../services/database/projectRepository';
import {
  deleteUnreferencedFiles,
  resolveDocumentPath,
} from '../../../services/documentFiles';
import {reportFailure} from '../../lifecycle';
import {selectReferencedFilePaths} from './selectors';
import {recorderStateChanged} from '.';

export const RECORDER_DIRECTORY = 'recorder';

/** The path must be in the state before its file exists, or a clean-up could delete the file. */
export const createFilePath = kind =>
  `${RECORDER_DIRECTORY}/${kind}-${uuid.v4()}.wav`;

export const listTakeFilePaths = async files =>
  (await files.listFileNames(resolveDocumentPath(files, RECORDER_DIRECTORY)))
    .filter(fileName => fileName.startsWith('take-'))
    .map(fileName => `${RECORDER_DIRECTORY}/${fileName}`);

/** Call this from a queued action only, so that saves never overlap. */
export const saveProject =
  () =>
  async (dispatch, getState, {database}) => {
    const {project, savedProject} = getState().recorder;
    if (project !== savedProject) {
      await writeProject(database, project, savedProject);
      dispatch(recorderStateChanged({savedProject: project}));
    }
  };

export const cleanUpFiles =
  () =>
  (dispatch, getState, {database, files}) =>
    dispatch(
      reportFailure('Unused audio could not be removed from storage.', () =>
        // The state is read first: a path is saved to the database before it leaves the state.
        deleteUnreferencedFiles(files, RECORDER_DIRECTORY, async () => [
          ...selectReferencedFilePaths(getState()),
          ...(await readStoredFilePaths(database)),
        ]),
      ),
    );
