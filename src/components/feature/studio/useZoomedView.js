import inRange from 'lodash/inRange';
import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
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

/** The visible part of the timeline. It turns the page when the playhead runs out of it. */
const useZoomedView = () => {
  const sampleRate = useSelector(selectSampleRate);
  const endFrame = useSelector(selectEndFrame);
  const [zoomedView, setZoomedView] = useState(null);
  const wasPlayheadVisibleRef = useRef(true);

  const maxFrame = Math.round(
    Math.max(endFrame, sampleRate) * LENGTH_MARGIN_FACTOR,
  );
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
