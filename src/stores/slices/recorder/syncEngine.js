import isEqual from 'lodash/isEqual';
import {observeState} from '../../lifecycle';
import {observeAudioActivity} from '../audio/thunks';
import {selectHasInput} from '../audio/selectors';
import {selectEngineProject, selectMonitoredTracks} from './engineSelectors';
import {
  selectActiveLoopRegion,
  selectIsPlaying,
  selectRecording,
} from './selectors';

const omitMix = ({volume, pan, isMuted, ...source}) => source;

const omitMixes = ({tracks, backingTrack, ...project}) => ({
  ...project,
  tracks: tracks.map(omitMix),
  backingTrack: backingTrack && omitMix(backingTrack),
});

// A slider sends one short command per move, instead of every clip of the project.
const sendProject = (audio, project, previous) => {
  if (!previous || !isEqual(omitMixes(project), omitMixes(previous))) {
    return audio.setProject(project);
  }
  return Promise.all([
    ...project.tracks
      .filter((track, listIndex) => !isEqual(track, previous.tracks[listIndex]))
      .map(track => audio.setTrackMix({...track, trackIndex: track.index})),
    !isEqual(project.backingTrack, previous.backingTrack) &&
      audio.setBackingVolume(project.backingTrack),
  ]);
};

const selectActivityMode = state => {
  const recording = selectRecording(state);
  // A start with no input is refused, and must not open the microphone from the background.
  if (recording && (recording.phase !== 'starting' || selectHasInput(state))) {
    return 'microphone';
  }
  return selectIsPlaying(state) ? 'playback' : 'none';
};

/** Keeps the core's project, armed tracks and loop region equal to the state. */
export const syncEngine =
  () =>
  (dispatch, getState, {audio, files}) =>
    Promise.all(
      [
        observeState(
          state => selectEngineProject(state, files),
          (project, previous) => sendProject(audio, project, previous),
        ),
        observeState(
          selectMonitoredTracks,
          tracks => audio.arm({tracks}),
          isEqual,
        ),
        observeState(selectActiveLoopRegion, region =>
          audio.setLoopRegion({region}),
        ),
        observeAudioActivity('recorder', selectActivityMode),
      ].map(observer => dispatch(observer)),
    );
