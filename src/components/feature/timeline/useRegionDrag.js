import minBy from 'lodash/minBy';
import {createRegion} from '../../../domain/recorder/timeline';
import useGestureValue from '../../../hooks/useGestureValue';
import {createHorizontalPan} from './gestures';

const EDGE_REACH_POINTS = 22;

/** A drag from near an edge of `region` moves that edge. Any other drag draws a new region. */
const findAnchorFrame = (region, scale, x) => {
  const edges = region
    ? [
        {frame: region.startFrame, anchorFrame: region.endFrame},
        {frame: region.endFrame, anchorFrame: region.startFrame},
      ]
    : [];
  const getDistance = ({frame}) =>
    Math.abs(scale.copy().clamp(false)(frame) - x);
  const edge = minBy(edges, getDistance);
  return edge && getDistance(edge) <= EDGE_REACH_POINTS
    ? edge.anchorFrame
    : null;
};

/** Returns the gesture that sets a region, in steps of `stepFrameCount`, on a view drawn by `scale`. */
const useRegionDrag = ({region, scale, stepFrameCount = 1, onChange}) => {
  const anchorFrame = useGestureValue();
  const getFrameAt = x =>
    Math.round(scale.invert(x) / stepFrameCount) * stepFrameCount;

  return createHorizontalPan()
    .onBegin(({x}) =>
      anchorFrame.set(findAnchorFrame(region, scale, x) ?? getFrameAt(x)),
    )
    .onUpdate(({x}) =>
      onChange(createRegion(anchorFrame.get(), getFrameAt(x), stepFrameCount)),
    );
};

export default useRegionDrag;
