import {
  createMarkerRegion,
  createRegion,
  getMarkerStepFrameCount,
} from '../../../domain/recorder/timeline';
import {
  selectEndFrame,
  selectPositionFrame,
  selectProject,
  selectSampleRate,
} from './selectors';
import {projectChanged} from '.';

/** Turns the loop or the punch on or off. The two options name the project's fields that hold it. */
export const toggleMarkers =
  ({regionField, enabledField}) =>
  (dispatch, getState) => {
    const state = getState();
    const project = selectProject(state);
    const region =
      project[regionField] ??
      createMarkerRegion({
        positionFrame: selectPositionFrame(state),
        endFrame: selectEndFrame(state),
        sampleRate: project.sampleRate,
      });
    dispatch(
      projectChanged({
        [regionField]: region,
        [enabledField]: !project[enabledField],
      }),
    );
  };

export const setLoop = region => (dispatch, getState) => {
  const loopRegion = createRegion(
    region.startFrame,
    region.endFrame,
    getMarkerStepFrameCount(selectSampleRate(getState())),
  );
  dispatch(projectChanged({loopRegion, isLoopEnabled: true}));
};
