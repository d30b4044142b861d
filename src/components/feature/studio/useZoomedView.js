import inRange from 'lodash/inRange';
import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {getClipsEndFrame} from '../../../domain/recorder/clips';
import {
  getRegionLength,
  positionView,
  zoomView,
} from '../../../domain/recorder/timeline';
import useAudioEvent from '../../../hooks/useAudioEvent';
import {
  selectEndFrame,
  selectSampleRate,
} from '../../../stores/slices/recorder/selectors';

// Leaves room after the last clip, to place the playhead for a paste.
const LENGTH_MARGIN_FACTOR = 1.1;

const addMargin = (endFrame, sampleRate) =>
  Math.round(Math.max(endFrame, sampleRate) * LENGTH_MARGIN_FACTOR);

/**
 * The visible part of the timeline, which is all of it while `zoomedView` is null. It starts fitted
 * to `clips`, and turns the page when the playhead runs out of it.
 */
const useZoomedView = clips => {
  const sampleRate = useSelector(selectSampleRate);
  const endFrame = useSelector(selectEndFrame);
  const [zoomedView, setZoomedView] = useState(() => {
    const clipsEndFrame = getClipsEndFrame(clips);
    return clipsEndFrame > 0 && clipsEndFrame < endFrame
      ? {startFrame: 0, endFrame: addMargin(clipsEndFrame, sampleRate)}
      : null;
  });
  const wasPlayheadVisibleRef = useRef(true);

  const maxFrame = addMargin(endFrame, sampleRate);
  const frameCount = zoomedView
    ? Math.min(getRegionLength(zoomedView), maxFrame)
    : maxFrame;
  const getViewAt = startFrame =>
    positionView({startFrame, frameCount, maxFrame});
  const view = getViewAt(zoomedView?.startFrame ?? 0);
  const scrollTo = startFrame => setZoomedView(getViewAt(startFrame));

  useAudioEvent('playhead', ({positionFrame}) => {
    const isVisible = inRange(positionFrame, view.startFrame, view.endFrame);
    if (zoomedView && wasPlayheadVisibleRef.current && !isVisible) {
      scrollTo(positionFrame);
    }
    wasPlayheadVisibleRef.current = isVisible;
  });

  return {
    view,
    maxStartFrame: maxFrame - frameCount,
    scrollTo,
    zoomBy: options =>
      setZoomedView(previousView =>
        zoomView(previousView ?? view, {...options, maxFrame, sampleRate}),
      ),
  };
};

export default useZoomedView;
