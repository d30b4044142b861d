import {createSlice, original} from '@reduxjs/toolkit';
import {applyChainEdit} from '../../../domain/chain';
import {findTrack, isFollowingLive} from '../../../domain/recorder/project';
import {chainEdited} from '../../actions';

const MAX_UNDO_COUNT = 50;

// The state that ends when another project opens.
const SESSION_STATE = {
  // Entries are {label, changes: [{trackId, clips, chain}]}, the latest last.
  undoStack: [],
  redoStack: [],
  missingFilePaths: [],
  // Where the playhead rests. While the transport runs, the core's events carry the position.
  positionFrame: 0,
  isPlaying: false,
};

const cancelJob = (state, jobKey) => {
  if (state.jobs[jobKey]) {
    state.jobs[jobKey].isCancelled = true;
  }
};

const unfreezeTrack = (state, track) => {
  cancelJob(state, track.id);
  track.frozen = false;
  track.frozenFilePath = null;
  track.frozenChainKey = null;
};

/** Applies a history entry and returns the entry that reverses it. */
const applyHistoryEntry = (state, {label, changes}) => ({
  label,
  changes: changes.map(({trackId, clips, chain}) => {
    const track = findTrack(state.project, trackId);
    const reversal = {trackId, clips: track.clips, chain: track.chain};
    // Clips that return to an empty track bring back the chain that they were heard through.
    if (chain && isFollowingLive(track)) {
      track.chain = chain;
    }
    track.clips = clips;
    unfreezeTrack(state, track);
    return reversal;
  }),
});

const removeTrackFromHistory = (stack, trackId) =>
  stack
    .map(({label, changes}) => ({
      label,
      changes: changes.filter(change => change.trackId !== trackId),
    }))
    .filter(entry => entry.changes.length > 0);

const recorderSlice = createSlice({
  name: 'recorder',
  initialState: {
    ...SESSION_STATE,
    project: null,
    // The open project as the database holds it.
    savedProject: null,
    // {phase: 'starting' | 'running' | 'stopping', access, takes, punchRegion}, or null.
    recording: null,
    // {excerpt, sampleRate}, or null.
    clipboard: null,
    // {fraction, filePaths, isCancelled} by job key: 'import', 'export', or a freezing track's ID.
    jobs: {},
    isTabActive: false,
    // The track whose chain or clips are open in an editor.
    editingTrackId: null,
  },
  reducers: {
    recorderStateChanged: (state, {payload: changes}) => {
      Object.assign(state, changes);
    },
    recordingChanged: (state, {payload: changes}) => {
      Object.assign(state.recording, changes);
    },
    projectOpened: (state, {payload: {project, savedProject}}) => {
      Object.keys(state.jobs).forEach(jobKey => cancelJob(state, jobKey));
      Object.assign(state, SESSION_STATE, {project, savedProject});
    },
    projectChanged: (state, {payload: changes}) => {
      Object.assign(state.project, changes);
    },
    backingTrackChanged: (state, {payload: changes}) => {
      Object.assign(state.project.backingTrack, changes);
    },
    trackAdded: (state, {payload: track}) => {
      state.project.tracks.splice(track.index, 0, track);
    },
    trackRemoved: (state, {payload: trackId}) => {
      const {project} = state;
      cancelJob(state, trackId);
      project.tracks = project.tracks.filter(track => track.id !== trackId);
      project.pendingTakes = project.pendingTakes.filter(
        take => take.trackId !== trackId,
      );
      state.undoStack = removeTrackFromHistory(state.undoStack, trackId);
      state.redoStack = removeTrackFromHistory(state.redoStack, trackId);
    },
    trackChanged: (state, {payload: {trackId, ...changes}}) => {
      Object.assign(findTrack(state.project, trackId), changes);
    },
    tracksArmed: (state, {payload: trackIds}) => {
      state.project.tracks.forEach(track => {
        track.armed = trackIds.includes(track.id);
      });
    },
    trackUnfrozen: (state, {payload: trackId}) => {
      unfreezeTrack(state, findTrack(state.project, trackId));
    },
    liveChainFollowed: (state, {payload: chain}) => {
      state.project.tracks.filter(isFollowingLive).forEach(track => {
        track.chain = chain;
      });
    },
    /** The payload is a history entry whose changes need no `chain`. */
    clipsEdited: (state, {payload: entry}) => {
      state.undoStack.push(applyHistoryEntry(state, entry));
      state.undoStack = state.undoStack.slice(-MAX_UNDO_COUNT);
      state.redoStack = [];
    },
    editUndone: state => {
      state.redoStack.push(applyHistoryEntry(state, state.undoStack.pop()));
    },
    editRedone: state => {
      state.undoStack.push(applyHistoryEntry(state, state.redoStack.pop()));
    },
    fileFoundMissing: (state, {payload: filePath}) => {
      const frozenTrack = state.project.tracks.find(
        track => track.frozenFilePath === filePath,
      );
      if (frozenTrack) {
        unfreezeTrack(state, frozenTrack);
      } else if (!state.missingFilePaths.includes(filePath)) {
        state.missingFilePaths.push(filePath);
      }
    },
    jobStarted: (state, {payload: {jobKey, filePaths}}) => {
      state.jobs[jobKey] = {fraction: 0, filePaths, isCancelled: false};
    },
    jobProgressed: (state, {payload: {jobKey, fraction}}) => {
      state.jobs[jobKey].fraction = fraction;
    },
    jobCancelled: (state, {payload: jobKey}) => {
      cancelJob(state, jobKey);
    },
    jobEnded: (state, {payload: jobKey}) => {
      delete state.jobs[jobKey];
    },
  },
  extraReducers: builder =>
    builder.addCase(chainEdited, (state, {payload: {trackId, edit}}) => {
      if (trackId) {
        const track = findTrack(state.project, trackId);
        track.chain = applyChainEdit(original(track).chain, edit);
        track.hasOwnChain = true;
        unfreezeTrack(state, track);
      }
    }),
});

export const {
  recorderStateChanged,
  recordingChanged,
  projectOpened,
  projectChanged,
  backingTrackChanged,
  trackAdded,
  trackRemoved,
  trackChanged,
  tracksArmed,
  trackUnfrozen,
  liveChainFollowed,
  clipsEdited,
  editUndone,
  editRedone,
  fileFoundMissing,
  jobStarted,
  jobProgressed,
  jobCancelled,
  jobEnded,
} = recorderSlice.actions;

export default recorderSlice.reducer;
