import difference from 'lodash/difference';
import map from 'lodash/map';
import uuid from 'react-native-uuid';
import {formatCount} from '../../../domain/parameters';
import {
  listProjectFilePaths,
  suggestProjectName,
} from '../../../domain/recorder/project';
import {projectSchema} from '../../../domain/recorder/schemas';
import {
  readProject,
  readProjectSummaries,
  removeProject,
  writeProject,
  writeProjectName,
} from '../../../services/database/projectRepository';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {noticeShown} from '../../actions';
import {reportFailure, showFailure} from '../../lifecycle';
import {selectRoute} from '../audio/selectors';
import {settingsChanged} from '../settings';
import {selectTempoBpm} from '../tools/selectors';
import {queueAction, queueIdleAction, queueSave} from './actionQueue';
import {stopPlayback} from './playback';
import {selectProject} from './selectors';
import {cleanUpFiles, saveProject} from './storage';
import {recoverOrphanedTakes, recoverTakes} from './takes';
import {createTrack} from './trackThunks';
import {fileFoundMissing, projectChanged, projectOpened} from '.';

const createEmptyProject = (state, name) => {
  const id = uuid.v4();
  return {
    ...projectSchema.parse({
      id,
      name,
      bpm: selectTempoBpm(state),
      sampleRate: selectRoute(state)?.sampleRateHz,
    }),
    tracks: [createTrack(id, 0)],
    pendingTakes: [],
    backingTrack: null,
  };
};

const markMissingFiles =
  () =>
  (dispatch, getState, {audio, files}) => {
    const project = selectProject(getState());
    const filePaths = difference(
      listProjectFilePaths(project),
      project.pendingTakes.map(take => take.filePath),
    );
    return Promise.all(
      filePaths.map(filePath =>
        audio
          .inspectFile({filePath: resolveDocumentPath(files, filePath)})
          .catch(() => dispatch(fileFoundMissing(filePath))),
      ),
    );
  };

const replaceOpenProject = (project, savedProject) => async dispatch => {
  await dispatch(stopPlayback());
  dispatch(projectOpened({project, savedProject}));
  dispatch(settingsChanged({lastProjectId: project.id}));
};

const loadProject =
  projectId =>
  async (dispatch, getState, {database}) => {
    const {project, damagedRowCount} = await readProject(database, projectId);
    await dispatch(replaceOpenProject(project, project));
    if (damagedRowCount > 0) {
      const message = `“${project.name}” opened without ${formatCount(damagedRowCount, 'damaged clip')}. The rest is fine.`;
      dispatch(noticeShown({kind: 'error', message}));
    }
    await dispatch(recoverTakes());
    await dispatch(markMissingFiles());
  };

/** Opens the project with a take to recover, else the last one used, else the newest. */
const loadPreferredProject = summaries => (dispatch, getState) => {
  const summary =
    summaries.find(({pendingTakeCount}) => pendingTakeCount > 0) ??
    summaries.find(({id}) => id === getState().settings.lastProjectId) ??
    summaries[0];
  return dispatch(loadProject(summary.id));
};

/**
 * Opens a stored project, or a new one if there is none or it cannot be read. Resolves to the number
 * of stored projects, or to null if they cannot be listed.
 */
const loadDefaultProject =
  () =>
  async (dispatch, getState, {database}) => {
    let summaries = null;
    try {
      summaries = await readProjectSummaries(database);
      if (summaries.length > 0) {
        await dispatch(loadPreferredProject(summaries));
        return summaries.length;
      }
    } catch (error) {
      dispatch(
        showFailure(
          'Your project could not be read. Its audio is kept.',
          error,
        ),
      );
    }
    const name = suggestProjectName(map(summaries, 'name'));
    await dispatch(
      replaceOpenProject(createEmptyProject(getState(), name), null),
    );
    return summaries?.length ?? null;
  };

export const loadLaunchProject = () => async dispatch => {
  const storedProjectCount = await dispatch(loadDefaultProject());
  // SQLite opens a missing or emptied file as a new database, which refers to none of the takes.
  if (storedProjectCount === 0) {
    await dispatch(
      reportFailure('Earlier takes could not be listed.', () =>
        dispatch(recoverOrphanedTakes()),
      ),
    );
  }
};

export const listProjects =
  () =>
  async (dispatch, getState, {database}) => {
    await dispatch(queueSave());
    return readProjectSummaries(database);
  };

export const openProject = projectId =>
  queueIdleAction('The project was not opened.', async (dispatch, getState) => {
    if (projectId !== selectProject(getState()).id) {
      await dispatch(saveProject());
      await dispatch(loadProject(projectId));
    }
  });

export const createProject = name =>
  queueIdleAction(
    'The project was not created.',
    async (dispatch, getState, {database}) => {
      await dispatch(saveProject());
      const project = createEmptyProject(getState(), name);
      await writeProject(database, project, null);
      await dispatch(replaceOpenProject(project, project));
    },
  );

export const renameProject = ({projectId, name}) =>
  queueAction(
    'The project was not renamed.',
    (dispatch, getState, {database}) =>
      projectId === selectProject(getState()).id
        ? dispatch(projectChanged({name}))
        : writeProjectName(database, projectId, name),
  );

export const deleteProject = projectId =>
  queueIdleAction(
    'The project was not deleted.',
    async (dispatch, getState, {database}) => {
      await removeProject(database, projectId);
      if (projectId === selectProject(getState()).id) {
        await dispatch(loadDefaultProject());
      }
      await dispatch(cleanUpFiles());
    },
  );
