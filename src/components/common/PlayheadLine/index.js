import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import styles from './style';

/** Crosses `width` as the shared value `position` goes from `start` to `end`, without rendering. */
const PlayheadLine = ({position, start = 0, end, width}) => {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: ((position.get() - start) / (end - start)) * width},
    ],
  }));

  return <Animated.View style={[styles.line, animatedStyle]} />;
};

export default PlayheadLine;
