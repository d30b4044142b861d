import {weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  hasClips,
  hasProcessing,
  MAX_TRACK_COUNT,
} from '../../../domain/recorder/project';
import {getClipsEndFrame} from '../../../domain/recorder/clips';
import {runFreezeJob} from '../../../services/audio/jobs';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {createSerialQueue} from '../../../utils/createSerialQueue';
import {addCleanup, observeState, showFailure} from '../../lifecycle';
import {resolveClipPaths, selectTrackEngineChain} from './engineSelectors';
import {runTrackedJob} from './runTrackedJob';
import {
  selectIsRecording,
  selectSampleRate,
  selectTrack,
  selectTracks,
} from './selectors';
import {createFilePath} from './storage';
import {trackChanged, trackUnfrozen} from '.';

export const AUTO_FREEZE_DELAY_MS = 10000;
// An automatic freeze leaves this much free, so that it never takes the space that a take needs.
const RESERVED_BYTES = 500e6;
const FROZEN_BYTES_PER_FRAME = 8;

const createChainKey = weakMapMemoize(chain => JSON.stringify(chain));

export const freezeTrack =
  trackId =>
  async (dispatch, getState, {audio, files}) => {
    const state = getState();
    const {name, clips} = selectTrack(state, trackId);
    const chain = selectTrackEngineChain(state, trackId);
    const frozenFilePath = createFilePath('frozen');
    const job = runTrackedJob({
      jobKey: trackId,
      filePaths: [frozenFilePath],
      startJob: options =>
        runFreezeJob(audio, {
          ...options,
          filePath: resolveDocumentPath(files, frozenFilePath),
          sampleRateHz: selectSampleRate(state),
          track: {clips: resolveClipPaths(files, clips), chain},
        }),
      onFinish: () =>
        dispatch(
          trackChanged({
            trackId,
            frozen: true,
            frozenFilePath,
            frozenChainKey: createChainKey(chain),
          }),
        ),
    });
    await dispatch(job).catch(error =>
      dispatch(showFailure(`“${name}” was not frozen.`, error)),
    );
  };

// Clip and chain edits unfreeze in the reducer. This finds the indirect changes: tempo and unlocks.
const selectOutdatedTrackId = state =>
  selectTracks(state).find(
    track =>
      track.frozen &&
      track.frozenChainKey !==
        createChainKey(selectTrackEngineChain(state, track.id)),
  )?.id;

/** Returns what must stay the same for the track at `trackIndex` to be idle, or null. */
const selectIdleSource = (state, trackIndex) => {
  const track = selectTracks(state).find(({index}) => index === trackIndex);
  const isIdle =
    track &&
    hasClips(track) &&
    hasProcessing(track.chain) &&
    track.id !== state.recorder.editingTrackId &&
    !selectIsRecording(state);
  return isIdle
    ? {
        trackId: track.id,
        clips: track.clips,
        chain: selectTrackEngineChain(state, track.id),
      }
    : null;
};

const freezeIfIdle =
  (trackIndex, source) =>
  async (dispatch, getState, {files}) => {
    const requiredBytes =
      RESERVED_BYTES + getClipsEndFrame(source.clips) * FROZEN_BYTES_PER_FRAME;
    if (
      (await files.getFreeBytes()) >= requiredBytes &&
      shallowEqual(source, selectIdleSource(getState(), trackIndex)) &&
      !selectTrack(getState(), source.trackId).frozen
    ) {
      await dispatch(freezeTrack(source.trackId));
    }
  };

/** Freezes each track that has been idle, one at a time, and unfreezes those whose file is outdated. */
export const manageFreezing = () => dispatch => {
  dispatch(
    observeState(
      selectOutdatedTrackId,
      trackId => trackId && dispatch(trackUnfrozen(trackId)),
    ),
  );

  const enqueueTask = createSerialQueue();
  for (let trackIndex = 0; trackIndex < MAX_TRACK_COUNT; trackIndex++) {
    let timer;
    const restartTimer = source => {
      clearTimeout(timer);
      if (source) {
        timer = setTimeout(
          () => enqueueTask(() => dispatch(freezeIfIdle(trackIndex, source))),
          AUTO_FREEZE_DELAY_MS,
        );
      }
    };
    dispatch(
      observeState(
        state => selectIdleSource(state, trackIndex),
        restartTimer,
        shallowEqual,
      ),
    );
    dispatch(addCleanup(() => clearTimeout(timer)));
  }
};
