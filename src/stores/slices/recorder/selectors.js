import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {assignInputChannels} from '../../../domain/recorder/arming';
import {
  findTrack,
  getProjectEndFrame,
  listClipFilePaths,
  listProjectFilePaths,
  listUnlockedTracks,
} from '../../../domain/recorder/project';
import {selectInputChannelCount} from '../audio/selectors';
import {selectAccess} from '../entitlements/selectors';

export const selectProject = state => state.recorder.project;

export const selectSampleRate = state => selectProject(state).sampleRate;

export const selectTrack = (state, trackId) =>
  findTrack(selectProject(state), trackId);

export const selectTrackChain = (state, trackId) =>
  selectTrack(state, trackId)?.chain;

export const selectActiveLoopRegion = state => {
  const {isLoopEnabled, loopRegion} = selectProject(state);
  return isLoopEnabled ? loopRegion : null;
};

export const selectActivePunchRegion = state => {
  const {isPunchEnabled, punchRegion} = selectProject(state);
  return isPunchEnabled ? punchRegion : null;
};

export const selectPositionFrame = state => state.recorder.positionFrame;

export const selectIsPlaying = state => state.recorder.isPlaying;

export const selectRecording = state => state.recorder.recording;

export const selectIsRecording = state => selectRecording(state) !== null;

export const selectIsTransportRunning = state =>
  selectIsPlaying(state) || selectIsRecording(state);

/** True while the input is heard through the armed tracks' chains instead of Live's. */
export const selectOwnsMonitor = state =>
  state.recorder.isTabActive || selectIsRecording(state);

export const selectJob = (state, jobKey) => state.recorder.jobs[jobKey];

/** Null unless the job is running. */
export const selectJobPercent = (state, jobKey) => {
  const job = selectJob(state, jobKey);
  return job ? Math.round(job.fraction * 100) : null;
};

export const selectMissingFilePaths = state => state.recorder.missingFilePaths;

/** A recording keeps the access that it started with, so that a refund does not disturb it. */
export const selectRecorderAccess = state =>
  selectRecording(state)?.access ?? selectAccess(state);

/** The open project without its locked tracks. */
export const selectUnlockedProject = createSelector(
  [selectProject, selectRecorderAccess],
  (project, access) => ({
    ...project,
    tracks: listUnlockedTracks(project.tracks, access),
  }),
);

export const selectTracks = state => selectUnlockedProject(state).tracks;

export const selectUnlockedTrack = (state, trackId) =>
  findTrack(selectUnlockedProject(state), trackId);

export const selectEndFrame = createSelector(
  [selectUnlockedProject],
  getProjectEndFrame,
);

export const selectHasMissingFiles = createSelector(
  [selectUnlockedProject, selectMissingFilePaths],
  (project, missingFilePaths) =>
    listProjectFilePaths(project).some(path => missingFilePaths.includes(path)),
);

/** At least 1, so that a track stays armed while the input is closed. */
export const selectArmableChannelCount = state =>
  Math.max(1, selectInputChannelCount(state));

const selectAssignedInputs = createSelector(
  [
    selectTracks,
    selectArmableChannelCount,
    state => state.settings.inputChannelIndex,
  ],
  (tracks, channelCount, defaultChannelIndex) =>
    assignInputChannels(tracks, {channelCount, defaultChannelIndex}),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: isEqual}},
);

/** Returns [{trackId, trackIndex, channelIndex}] for the tracks that record, now or next. */
export const selectArmedInputs = state =>
  selectRecording(state)?.takes ?? selectAssignedInputs(state);

export const selectArmedInput = (state, trackId) =>
  selectArmedInputs(state).find(input => input.trackId === trackId);

const createHistoryLabelSelector = stackName => state => {
  const entry = state.recorder[stackName].at(-1);
  const isAvailable =
    !selectIsRecording(state) &&
    entry?.changes.every(({trackId}) => selectUnlockedTrack(state, trackId));
  return isAvailable ? entry.label : null;
};

/** Names the edit that undo would reverse, or is null if undo is not available. */
export const selectUndoLabel = createHistoryLabelSelector('undoStack');

export const selectRedoLabel = createHistoryLabelSelector('redoStack');

const selectHistoryFilePaths = createSelector(
  [state => state.recorder.undoStack, state => state.recorder.redoStack],
  (undoStack, redoStack) =>
    listClipFilePaths(
      [...undoStack, ...redoStack].flatMap(entry => entry.changes),
    ),
);

/** The files that the open project, its history, the paste buffer and running jobs refer to. */
export const selectReferencedFilePaths = createSelector(
  [
    selectProject,
    selectHistoryFilePaths,
    state => state.recorder.clipboard,
    state => state.recorder.jobs,
  ],
  (project, historyFilePaths, clipboard, jobs) => [
    ...listProjectFilePaths(project),
    ...historyFilePaths,
    ...listClipFilePaths(clipboard ? [clipboard.excerpt] : []),
    ...Object.values(jobs).flatMap(job => job.filePaths),
  ],
);
