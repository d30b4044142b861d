import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {resolveEngineChain} from '../../../domain/engineChain';
import {findTrack, isSilenced} from '../../../domain/recorder/project';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {
  selectArmedInputs,
  selectOwnsMonitor,
  selectProject,
  selectRecorderAccess,
  selectTrack,
  selectUnlockedProject,
} from './selectors';

// The recorder's state in the form of the core's commands.

export const resolveClipPaths = weakMapMemoize((files, clips) =>
  clips.map(clip => ({
    ...clip,
    filePath: resolveDocumentPath(files, clip.filePath),
  })),
);

const resolveChain = weakMapMemoize((chain, access, bpm, trackId) => ({
  chainId: trackId,
  ...resolveEngineChain(chain, {bpm, access}),
}));

const resolveTrackChain = (track, project, access) =>
  resolveChain(track.chain, access, project.bpm, track.id);

export const selectTrackEngineChain = (state, trackId) =>
  resolveTrackChain(
    selectTrack(state, trackId),
    selectProject(state),
    selectRecorderAccess(state),
  );

const resolveBackingTrack = (files, {backingTrack, tracks}) =>
  backingTrack && {
    filePath: resolveDocumentPath(files, backingTrack.localPath),
    volume: isSilenced(backingTrack, tracks) ? 0 : backingTrack.volume,
    isVoiceCancelled: backingTrack.voiceCancelled,
    keepsBass: backingTrack.keepsBass,
  };

export const selectEngineProject = createSelector(
  [selectUnlockedProject, selectRecorderAccess, (state, files) => files],
  (project, access, files) => ({
    sampleRateHz: project.sampleRate,
    tracks: project.tracks.map(track => ({
      index: track.index,
      volume: track.volume,
      pan: track.pan,
      isMuted: isSilenced(track, project.tracks),
      clips: resolveClipPaths(files, track.clips),
      chain: resolveTrackChain(track, project, access),
      frozenFilePath:
        track.frozenFilePath &&
        resolveDocumentPath(files, track.frozenFilePath),
    })),
    backingTrack: resolveBackingTrack(files, project),
  }),
);

export const selectMonitoredTracks = createSelector(
  [selectOwnsMonitor, selectArmedInputs, selectProject, selectRecorderAccess],
  (ownsMonitor, inputs, project, access) =>
    (ownsMonitor ? inputs : []).map(({trackId, ...input}) => ({
      ...input,
      chain: resolveTrackChain(findTrack(project, trackId), project, access),
    })),
);
