import uuid from 'react-native-uuid';
import {findImportRefusal} from '../../../domain/recorder/importRules';
import {backingTrackSchema} from '../../../domain/recorder/schemas';
import {runImportJob} from '../../../services/audio/jobs';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {createCodedError} from '../../../utils/errors';
import {showFailure} from '../../lifecycle';
import {queueSave} from './actionQueue';
import {runTrackedJob} from './runTrackedJob';
import {selectProject} from './selectors';
import {createFilePath} from './storage';
import {projectChanged} from '.';

export const IMPORT_JOB_KEY = 'import';

const copySource =
  source =>
  async (dispatch, getState, {audio, files}) => {
    const refusalCode = findImportRefusal(source);
    if (refusalCode) {
      throw createCodedError(refusalCode, `Cannot import ${source.uri}`);
    }
    const {id: projectId, sampleRate} = selectProject(getState());
    const localPath = createFilePath('backing');
    await dispatch(
      runTrackedJob({
        jobKey: IMPORT_JOB_KEY,
        filePaths: [localPath],
        startJob: options =>
          runImportJob(audio, {
            ...options,
            uri: source.uri,
            filePath: resolveDocumentPath(files, localPath),
            sampleRateHz: sampleRate,
          }),
        onFinish: ({frameCount, isStereo}) => {
          const backingTrack = backingTrackSchema.parse({
            id: uuid.v4(),
            projectId,
            name: source.name,
            sourceUri: source.uri,
            localPath,
            durationSec: frameCount / sampleRate,
            isStereo,
          });
          dispatch(projectChanged({backingTrack}));
          return dispatch(queueSave());
        },
      }),
    );
  };

/**
 * Copies `source` ({uri, name, sizeBytes?, isProtected?, isCloudOnly?}) into the open project as its
 * backing track. A failure is shown with its cause and changes nothing.
 */
export const importBackingTrack = source => dispatch =>
  dispatch(copySource(source)).catch(error =>
    dispatch(showFailure(`“${source.name}” was not imported.`, error)),
  );
