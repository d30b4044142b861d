import {createSlice} from '@reduxjs/toolkit';
import times from 'lodash/times';
import {
  addVersion,
  createLane,
  isLaneEmpty,
  isLaneRecording,
  LANE_COUNT,
} from '../../../domain/looper';

const resetLoop = (state, loop) => {
  state.loop = loop;
  state.lanes.forEach(lane => {
    lane.state = 'empty';
    lane.versions = [];
  });
};

const findVersion = (state, {index, filePath}) =>
  state.lanes[index].versions.find(version => version.filePath === filePath);

// domain/looper.js describes the state.
const looperSlice = createSlice({
  name: 'looper',
  initialState: {loop: null, lanes: times(LANE_COUNT, createLane)},
  reducers: {
    storedLanesRead: (state, {payload: storedLanes}) => {
      storedLanes.forEach(({filePath, loop, ...lane}) => {
        state.loop ??= loop;
        state.lanes[lane.index] = {
          ...lane,
          versions: filePath ? [{filePath, status: 'saved', peaks: []}] : [],
        };
      });
    },
    laneChanged: (state, {payload: {index, ...changes}}) => {
      Object.assign(state.lanes[index], changes);
    },
    /** One action for several lanes, so that the core starts or stops them on the same frame. */
    laneStatesChanged: (state, {payload: {indexes, laneState}}) => {
      indexes.forEach(index => {
        state.lanes[index].state = laneState;
      });
    },
    /** With `newLoopTempo`, the pass is a first take. */
    passStarted: (state, {payload: {index, filePath, newLoopTempo}}) => {
      if (newLoopTempo) {
        resetLoop(state, {...newLoopTempo, lengthBars: null});
      }
      state.lanes.filter(isLaneRecording).forEach(recordingLane => {
        recordingLane.state = 'playing';
      });
      const lane = state.lanes[index];
      Object.assign(
        lane,
        isLaneEmpty(lane)
          ? {state: 'recording', mute: false, versions: []}
          : {state: 'overdubbing'},
      );
      lane.versions = addVersion(lane.versions, filePath);
    },
    passEnded: (state, {payload}) => {
      if (payload.lengthBars === 0) {
        resetLoop(state, null);
        return;
      }
      const lane = state.lanes[payload.index];
      state.loop.lengthBars = payload.lengthBars;
      findVersion(state, payload).status = 'saving';
      if (
        isLaneRecording(lane) &&
        lane.versions.at(-1).filePath === payload.filePath
      ) {
        lane.state = 'playing';
      }
    },
    versionChanged: (state, {payload: {changes, ...location}}) => {
      Object.assign(findVersion(state, location), changes);
    },
  },
});

export const {
  storedLanesRead,
  laneChanged,
  laneStatesChanged,
  passStarted,
  passEnded,
  versionChanged,
} = looperSlice.actions;

export default looperSlice.reducer;
