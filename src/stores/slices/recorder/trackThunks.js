import uuid from 'react-native-uuid';
import {toggleArmedTrackId} from '../../../domain/recorder/arming';
import {formatCount} from '../../../domain/parameters';
import {getClipsEndFrame} from '../../../domain/recorder/clips';
import {findFreeTrackIndex} from '../../../domain/recorder/project';
import {trackSchema} from '../../../domain/recorder/schemas';
import {noticeShown} from '../../actions';
import {selectAccess} from '../entitlements/selectors';
import {selectEffectiveLiveChain} from '../live/selectors';
import {queueIdleAction, queueTrackAction} from './actionQueue';
import {
  selectArmableChannelCount,
  selectArmedInputs,
  selectPositionFrame,
  selectProject,
  selectTrack,
} from './selectors';
import {
  recorderStateChanged,
  trackAdded,
  trackChanged,
  trackRemoved,
  tracksArmed,
} from '.';

export const createTrack = (projectId, index) => ({
  ...trackSchema.parse({
    id: uuid.v4(),
    projectId,
    index,
    name: `Track ${index + 1}`,
    armed: true,
  }),
  clips: [],
});

/** Adds a track for an overdub: it alone is armed, and a playhead left at a take's end rewinds. */
export const addTrack = () =>
  queueIdleAction('No track was added.', (dispatch, getState) => {
    const state = getState();
    const project = selectProject(state);
    const index = findFreeTrackIndex(project);
    if (index === undefined || !selectAccess(state).hasRecorder) {
      return;
    }
    const track = createTrack(project.id, index);
    dispatch(trackAdded(track));
    dispatch(tracksArmed([track.id]));
    const trackEndFrames = project.tracks.map(({clips}) =>
      getClipsEndFrame(clips),
    );
    if (trackEndFrames.includes(selectPositionFrame(state))) {
      dispatch(recorderStateChanged({positionFrame: 0}));
    }
  });

export const deleteTrack = trackId =>
  queueIdleAction('The track was not deleted.', trackRemoved(trackId));

export const toggleArm = trackId =>
  queueTrackAction(
    trackId,
    'The armed tracks did not change.',
    (dispatch, getState) => {
      const channelCount = selectArmableChannelCount(getState());
      const previousIds = selectArmedInputs(getState()).map(
        input => input.trackId,
      );
      const armedIds = toggleArmedTrackId(previousIds, {trackId, channelCount});
      dispatch(tracksArmed(armedIds));
      if (armedIds.length === previousIds.length) {
        const {name} = selectTrack(getState(), previousIds.at(-1));
        const message = `“${name}” is no longer armed: this input records ${formatCount(channelCount, 'track')} at a time.`;
        dispatch(noticeShown({kind: 'info', message}));
      }
    },
  );

/** An armed track that had the channel moves to a free one. */
export const setInputChannel = ({trackId, channelIndex}) =>
  queueTrackAction(
    trackId,
    'The input was not changed.',
    (dispatch, getState) => {
      const previousInput = selectArmedInputs(getState()).find(
        input => input.channelIndex === channelIndex,
      );
      if (previousInput) {
        dispatch(
          trackChanged({
            trackId: previousInput.trackId,
            inputChannelIndex: null,
          }),
        );
      }
      dispatch(trackChanged({trackId, inputChannelIndex: channelIndex}));
    },
  );

/** Replaces a track's chain with Live's as it sounds. An empty track then follows Live again. */
export const copyLiveChain = trackId => (dispatch, getState) => {
  const {chain, hasOwnChain} = selectTrack(getState(), trackId);
  dispatch(
    trackChanged({
      trackId,
      chain: selectEffectiveLiveChain(getState()),
      hasOwnChain: false,
    }),
  );
  dispatch(
    noticeShown({
      kind: 'info',
      message: 'This track now has your Live sound.',
      onUndo: () =>
        selectTrack(getState(), trackId) &&
        dispatch(trackChanged({trackId, chain, hasOwnChain})),
    }),
  );
};
