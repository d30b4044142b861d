import {useState} from 'react';
import {useSelector} from 'react-redux';
import useAudioEvent from '../../../hooks/useAudioEvent';
import {
  selectIsTransportRunning,
  selectPositionFrame,
} from '../../../stores/slices/recorder/selectors';

/**
 * Returns `getValue(frame)` for the playhead, running or at rest. The caller renders again only when
 * that value changes.
 */
const usePlayheadValue = getValue => {
  const stoppedFrame = useSelector(selectPositionFrame);
  const isRunning = useSelector(selectIsTransportRunning);
  const [runningValue, setRunningValue] = useState(null);
  useAudioEvent('playhead', ({positionFrame}) =>
    setRunningValue(getValue(positionFrame)),
  );
  if (!isRunning && runningValue !== null) {
    setRunningValue(null);
  }
  return runningValue ?? getValue(stoppedFrame);
};

export default usePlayheadValue;
