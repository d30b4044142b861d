import {scaleLinear} from 'd3-scale';
import clamp from 'lodash/clamp';
import range from 'lodash/range';

// A view is the region of the timeline that is drawn.

const MIN_OVERVIEW_SEC = 15;
const OVERVIEW_GROWTH_FACTOR = 1.25;
const MIN_VIEW_SEC = 0.05;
const MIN_MARKER_REGION_SEC = 0.1;
const DEFAULT_MARKER_REGION_SEC = 4;
const PRE_ROLL_SEC = 3;
const POST_ROLL_SEC = 1;
const TICK_INTERVALS_SEC = [
  0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1200,
  1800, 3600,
];

export const getRegionLength = region => region.endFrame - region.startFrame;

/** Formats as m:ss, rounded down to `decimalCount` decimals. */
export const formatTime = (timeSec, decimalCount = 0) => {
  const unitsPerSec = 10 ** decimalCount;
  const unitCount = Math.floor(
    Math.round(timeSec * 1000) / (1000 / unitsPerSec),
  );
  const minutes = Math.floor(unitCount / (60 * unitsPerSec));
  const seconds = (unitCount % (60 * unitsPerSec)) / unitsPerSec;
  return `${minutes}:${seconds < 10 ? '0' : ''}${seconds.toFixed(decimalCount)}`;
};

/** Maps frames in `view` to points across `width`, and back with `invert`. Both are clamped. */
export const createViewScale = (view, width) =>
  scaleLinear([view.startFrame, view.endFrame], [0, width]).clamp(true);

/** Returns [{frame, label}] at round times in `view`, about `maxCount` of them at most. */
export const listTicks = (view, {sampleRate, maxCount}) => {
  const viewSec = getRegionLength(view) / sampleRate;
  const intervalSec =
    TICK_INTERVALS_SEC.find(candidate => viewSec / candidate <= maxCount) ??
    TICK_INTERVALS_SEC.at(-1);
  const intervalFrames = intervalSec * sampleRate;
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(intervalSec)));
  return range(
    Math.ceil(view.startFrame / intervalFrames),
    view.endFrame / intervalFrames,
    1,
  ).map(index => ({
    frame: index * intervalFrames,
    label: formatTime(index * intervalSec, decimalCount),
  }));
};

/** Returns the length of a view that includes `frame`. It grows in steps, so it seldom changes. */
export const getOverviewFrameCount = (frame, sampleRate) => {
  let frameCount = MIN_OVERVIEW_SEC * sampleRate;
  while (frameCount <= frame) {
    frameCount = Math.round(frameCount * OVERVIEW_GROWTH_FACTOR);
  }
  return frameCount;
};

/** Returns a view of `frameCount` frames, as close to `startFrame` as 0 and `maxFrame` allow. */
export const positionView = ({startFrame, frameCount, maxFrame}) => {
  const start = clamp(Math.round(startFrame), 0, maxFrame - frameCount);
  return {startFrame: start, endFrame: start + frameCount};
};

/** Magnifies `view` by `factor`, with `focusFrame` at `focusFraction` of the new view's width. */
export const zoomView = (
  view,
  {factor, focusFrame, focusFraction, maxFrame, sampleRate},
) => {
  const frameCount = Math.round(
    clamp(getRegionLength(view) / factor, MIN_VIEW_SEC * sampleRate, maxFrame),
  );
  return positionView({
    startFrame: focusFrame - focusFraction * frameCount,
    frameCount,
    maxFrame,
  });
};

/** Returns the region between two frames in either order, at least `minFrameCount` long. */
export const createRegion = (firstFrame, secondFrame, minFrameCount = 1) => {
  const startFrame = Math.round(Math.min(firstFrame, secondFrame));
  const endFrame = Math.round(Math.max(firstFrame, secondFrame));
  return {startFrame, endFrame: Math.max(endFrame, startFrame + minFrameCount)};
};

/** Moves `edge` ('startFrame' or 'endFrame') to `frame`, pushing the other edge ahead of it. */
export const moveRegionEdge = (region, {edge, frame, minFrameCount}) => {
  if (edge === 'startFrame') {
    const startFrame = Math.max(0, frame);
    return {
      startFrame,
      endFrame: Math.max(region.endFrame, startFrame + minFrameCount),
    };
  }
  const endFrame = Math.max(minFrameCount, frame);
  return {
    startFrame: Math.min(region.startFrame, endFrame - minFrameCount),
    endFrame,
  };
};

/** The shortest loop or punch, and the step by which their markers are nudged. */
export const getMarkerStepFrameCount = sampleRate =>
  Math.round(MIN_MARKER_REGION_SEC * sampleRate);

/** Returns a first loop or punch region: from the playhead, or the last seconds before `endFrame`. */
export const createMarkerRegion = ({positionFrame, endFrame, sampleRate}) => {
  const frameCount = DEFAULT_MARKER_REGION_SEC * sampleRate;
  return positionView({
    startFrame: positionFrame,
    frameCount,
    maxFrame: Math.max(endFrame, frameCount),
  });
};

/** Returns the frames of the core's `punch` command, with the pre-roll and the post-roll. */
export const getPunchFrames = (region, sampleRate) => ({
  startFrame: Math.max(0, region.startFrame - PRE_ROLL_SEC * sampleRate),
  inFrame: region.startFrame,
  outFrame: region.endFrame,
  endFrame: region.endFrame + POST_ROLL_SEC * sampleRate,
});
