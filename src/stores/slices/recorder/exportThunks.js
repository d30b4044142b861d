import {
  createExportFileName,
  EXPORT_FORMATS,
} from '../../../domain/recorder/exportFile';
import {listProjectFilePaths} from '../../../domain/recorder/project';
import {runExportJob} from '../../../services/audio/jobs';
import {selectEngineProject} from './engineSelectors';
import {runTrackedJob} from './runTrackedJob';
import {selectProject} from './selectors';

export const EXPORT_JOB_KEY = 'export';

// The receiving app may read a shared file after the share sheet closes, so the file stays until
// the next export, or until the system clears the cache.
const prepareExportDirectory = async (files, directory) => {
  await files.createDirectory(directory);
  for (const fileName of await files.listFileNames(directory)) {
    await files.deleteFile(`${directory}/${fileName}`);
  }
};

/**
 * Mixes the open project down to a key of EXPORT_FORMATS and opens the share sheet. Resolves to
 * false if it was cancelled, and rejects with a code for describeErrorCause.
 */
export const exportMix =
  format =>
  (dispatch, getState, {audio, files, share}) => {
    const project = selectProject(getState());
    const {backingTrack, ...engineProject} = selectEngineProject(
      getState(),
      files,
    );
    const directory = `${files.cachePath}/exports`;
    const filePath = `${directory}/${createExportFileName(project.name, format)}`;
    return dispatch(
      runTrackedJob({
        jobKey: EXPORT_JOB_KEY,
        filePaths: listProjectFilePaths(project),
        startJob: async options => {
          await prepareExportDirectory(files, directory);
          return runExportJob(audio, {
            ...options,
            filePath,
            format,
            project: {
              ...engineProject,
              // A silent backing track would only pad the mix to its own length.
              backingTrack: backingTrack?.volume > 0 ? backingTrack : null,
            },
          });
        },
        onFinish: () =>
          share.shareFile({
            path: filePath,
            mimeType: EXPORT_FORMATS[format].mimeType,
          }),
      }),
    );
  };
