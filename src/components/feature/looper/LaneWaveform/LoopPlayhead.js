import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import useHeardAudioEvent from '../../../../hooks/useHeardAudioEvent';
import playheadStyles from '../../timeline/Playhead/style';

/** Crosses `width` once every `beatCount` beats, without rendering. */
const LoopPlayhead = ({beatCount, width}) => {
  const lapFraction = useSharedValue(0);
  useHeardAudioEvent('loopPosition', ({positionBeats}) =>
    lapFraction.set(Math.max(positionBeats / beatCount, 0) % 1),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: lapFraction.get() * width}],
  }));

  return <Animated.View style={[playheadStyles.line, animatedStyle]} />;
};

export default LoopPlayhead;
