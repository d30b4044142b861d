import xor from 'lodash/xor';
import uuid from 'react-native-uuid';
import {
  copyExcerpt,
  isSilentPeak,
  normalizeRegion,
  pasteExcerpt,
  silenceRegion,
} from '../../../domain/recorder/clips';
import {createCodedError} from '../../../utils/errors';
import {noticeShown} from '../../actions';
import {queueIdleAction, queueTrackAction} from './actionQueue';
import {resolveClipPaths} from './engineSelectors';
import {
  selectRedoLabel,
  selectSampleRate,
  selectTrack,
  selectUndoLabel,
} from './selectors';
import {clipsEdited, editRedone, editUndone, recorderStateChanged} from '.';

/**
 * Applies `edits`, [{trackId, editClips(clips, sampleRate)}], as one step that can be undone.
 * `label` completes "Undo …". Returns false, and adds no step, if no clip changes.
 */
export const applyClipEdits = (label, edits) => (dispatch, getState) => {
  const state = getState();
  const changes = edits.map(({trackId, editClips}) => ({
    trackId,
    clips: editClips(
      selectTrack(state, trackId).clips,
      selectSampleRate(state),
    ).map(clip => (clip.id ? clip : {...clip, id: uuid.v4(), trackId})),
  }));
  const hasChanges = changes.some(
    ({trackId, clips}) =>
      xor(clips, selectTrack(state, trackId).clips).length > 0,
  );
  if (hasChanges) {
    dispatch(clipsEdited({label, changes}));
  }
  return hasChanges;
};

const applyClipEdit = (label, trackId, editClips) =>
  applyClipEdits(label, [{trackId, editClips}]);

const fillClipboard = (state, {trackId, region}) =>
  recorderStateChanged({
    clipboard: {
      excerpt: copyExcerpt(selectTrack(state, trackId).clips, {
        region,
        sampleRate: selectSampleRate(state),
      }),
      sampleRate: selectSampleRate(state),
    },
  });

const silenceSelection = (label, {trackId, region}) =>
  applyClipEdit(label, trackId, (clips, sampleRate) =>
    silenceRegion(clips, {region, sampleRate}),
  );

// A selection is {trackId, region}.

export const copySelection = selection => (dispatch, getState) => {
  dispatch(fillClipboard(getState(), selection));
  dispatch(noticeShown({kind: 'success', message: 'Copied.'}));
};

export const cutSelection = selection =>
  queueTrackAction(
    selection.trackId,
    'Nothing was cut.',
    (dispatch, getState) => {
      const stateBeforeCut = getState();
      // A repeated cut removes nothing, and must not replace the paste buffer with silence.
      if (dispatch(silenceSelection('cut', selection))) {
        dispatch(fillClipboard(stateBeforeCut, selection));
      }
    },
  );

export const deleteSelection = selection =>
  queueTrackAction(
    selection.trackId,
    'Nothing was deleted.',
    silenceSelection('delete', selection),
  );

export const pasteClipboard = ({trackId, startFrame}) =>
  queueTrackAction(trackId, 'Nothing was pasted.', (dispatch, getState) => {
    const {excerpt, sampleRate} = getState().recorder.clipboard;
    if (sampleRate !== selectSampleRate(getState())) {
      throw createCodedError(
        'sampleRateMismatch',
        `The clipboard's sample rate ${sampleRate} differs from the project's`,
      );
    }
    dispatch(
      applyClipEdit('paste', trackId, clips =>
        pasteExcerpt(clips, {excerpt, startFrame, sampleRate}),
      ),
    );
  });

/** Resolves to the linear peak of the dry audio in a selection. */
export const measurePeak =
  ({trackId, region}) =>
  (dispatch, getState, {audio, files}) =>
    audio.getPeak({
      clips: resolveClipPaths(files, selectTrack(getState(), trackId).clips),
      ...region,
    });

export const normalizeSelection = ({trackId, region}) =>
  queueTrackAction(trackId, 'Nothing was normalized.', async dispatch => {
    const peak = await dispatch(measurePeak({trackId, region}));
    dispatch(
      isSilentPeak(peak)
        ? noticeShown({
            kind: 'info',
            message: 'The selection is silent, so it was left as it is.',
          })
        : applyClipEdit('normalize', trackId, clips =>
            normalizeRegion(clips, {region, peak}),
          ),
    );
  });

export const clearTrack = trackId =>
  queueTrackAction(
    trackId,
    'The track was not cleared.',
    applyClipEdit('clear track', trackId, () => []),
  );

const stepHistory = (selectLabel, action) =>
  queueIdleAction(
    'Nothing was changed.',
    (dispatch, getState) => selectLabel(getState()) && dispatch(action),
  );

export const undoEdit = () => stepHistory(selectUndoLabel, editUndone());

export const redoEdit = () => stepHistory(selectRedoLabel, editRedone());

/** Shows `message` with a button that undoes the latest step, for as long as it is the latest. */
export const offerUndo = message => (dispatch, getState) => {
  const getLatestEntry = () => getState().recorder.undoStack.at(-1);
  const entry = getLatestEntry();
  const onUndo = () => getLatestEntry() === entry && dispatch(undoEdit());
  dispatch(noticeShown({kind: 'info', message, onUndo}));
};
