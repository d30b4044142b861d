import differenceBy from 'lodash/differenceBy';
import {
  createFileExcerpt,
  getClipsEndFrame,
  overwriteClips,
} from '../../../domain/recorder/clips';
import {hasClips} from '../../../domain/recorder/project';
import {runRepairJob} from '../../../services/audio/jobs';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {noticeShown} from '../../actions';
import {showFailure} from '../../lifecycle';
import {applyClipEdits} from './editThunks';
import {selectProject} from './selectors';
import {listTakeFilePaths} from './storage';
import {projectChanged} from '.';

/**
 * Turns pending `takes`, each with its `frameCount`, into clips. The next save swaps
 * the rows in one transaction, so a take's file is never without a row.
 */
export const commitTakes = takes => (dispatch, getState) => {
  const edits = takes
    .filter(take => take.frameCount > 0)
    .map(take => ({
      trackId: take.trackId,
      editClips: (clips, sampleRate) =>
        overwriteClips(clips, {
          excerpt: createFileExcerpt(take.filePath, take.frameCount),
          startFrame: take.startSample,
          sampleRate,
        }),
    }));
  if (edits.length > 0) {
    dispatch(applyClipEdits('take', edits));
  }
  const {pendingTakes} = selectProject(getState());
  dispatch(
    projectChanged({pendingTakes: differenceBy(pendingTakes, takes, 'id')}),
  );
};

const readRecoveredFrameCount = async (audio, filePath) => {
  try {
    return (await runRepairJob(audio, {filePath})).frameCount;
  } catch (error) {
    // The app ended between saving the row and writing the file's header.
    if (['fileMissing', 'fileDamaged'].includes(error.code)) {
      return 0;
    }
    throw error;
  }
};

/** Commits the takes that a kill left pending. One that cannot be repaired now stays pending. */
export const recoverTakes =
  () =>
  async (dispatch, getState, {audio, files}) => {
    const {name, pendingTakes} = selectProject(getState());
    for (const take of pendingTakes) {
      try {
        const frameCount = await readRecoveredFrameCount(
          audio,
          resolveDocumentPath(files, take.filePath),
        );
        dispatch(commitTakes([{...take, frameCount}]));
        if (frameCount > 0) {
          const message = `The app closed while recording. Your take was recovered into “${name}”.`;
          dispatch(noticeShown({kind: 'info', message}));
        }
      } catch (error) {
        const message = `An unfinished take is kept, and will be recovered when “${name}” next opens.`;
        dispatch(showFailure(message, error));
      }
    }
  };

/** Appends every readable take file to the first track of the open project, which must be new. */
export const recoverOrphanedTakes =
  () =>
  async (dispatch, getState, {audio, files}) => {
    const getTrack = () => selectProject(getState()).tracks[0];
    for (const filePath of await listTakeFilePaths(files)) {
      const header = await audio
        .inspectFile({filePath: resolveDocumentPath(files, filePath)})
        .catch(() => null);
      if (header) {
        const {id: trackId, clips} = getTrack();
        const {frameCount, sampleRateHz} = header;
        const startSample = getClipsEndFrame(clips);
        dispatch(projectChanged({sampleRate: sampleRateHz}));
        dispatch(commitTakes([{trackId, filePath, frameCount, startSample}]));
      }
    }
    if (hasClips(getTrack())) {
      const {name} = selectProject(getState());
      const message = `Your library was found empty. The takes on this phone were recovered into “${name}”.`;
      dispatch(noticeShown({kind: 'error', message}));
    }
  };
