import {createSelector} from '@reduxjs/toolkit';
import {
  createStoredLane,
  isLaneEmpty,
  isLaneRunning,
} from '../../../domain/looper';

export const selectLanes = state => state.looper.lanes;

export const selectLane = (state, index) => selectLanes(state)[index];

/** The loop outlasts its last lane, so that a clear can be undone. */
export const selectLoop = state => state.looper.loop;

export const selectHasLoop = state => !selectLanes(state).every(isLaneEmpty);

export const selectIsLoopRunning = state =>
  selectLanes(state).some(isLaneRunning);

export const selectVersions = createSelector([selectLanes], lanes =>
  lanes.flatMap(({index, versions}) =>
    versions.map(version => ({...version, index})),
  ),
);

export const selectStoredLanes = createSelector(
  [selectLanes, selectLoop],
  (lanes, loop) => lanes.map(lane => createStoredLane(lane, loop)),
);
