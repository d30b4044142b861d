import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import {
  selectIsTransportRunning,
  selectPositionFrame,
} from '../../../../stores/slices/recorder/selectors';
import styles from './style';

/** The playhead's line, in a parent that is `width` wide. It moves without rendering. */
const Playhead = ({view: {startFrame, endFrame}, width}) => {
  const restingFrame = useSelector(selectPositionFrame);
  const isRunning = useSelector(selectIsTransportRunning);
  const frame = useSharedValue(restingFrame);

  useAudioEvent(
    'playhead',
    ({positionFrame}) => isRunning && frame.set(positionFrame),
  );
  useEffect(() => frame.set(restingFrame), [frame, restingFrame, isRunning]);
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = (frame.get() - startFrame) / (endFrame - startFrame);
    return {transform: [{translateX: fraction * width}]};
  });

  return <Animated.View style={[styles.line, animatedStyle]} />;
};

export default Playhead;
