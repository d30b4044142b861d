import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import {
  selectIsTransportRunning,
  selectPositionFrame,
} from '../../../../stores/slices/recorder/selectors';
import {PlayheadLine} from '../../../common';

/** The playhead's line, in a parent that is `width` wide. It moves without rendering. */
const Playhead = ({view: {startFrame, endFrame}, width}) => {
  const stoppedFrame = useSelector(selectPositionFrame);
  const isRunning = useSelector(selectIsTransportRunning);
  const frame = useSharedValue(stoppedFrame);

  useAudioEvent(
    'playhead',
    ({positionFrame}) => isRunning && frame.set(positionFrame),
  );
  useEffect(() => frame.set(stoppedFrame), [frame, stoppedFrame, isRunning]);
  return (
    <PlayheadLine
      position={frame}
      start={startFrame}
      end={endFrame}
      width={width}
    />
  );
};

export default Playhead;
