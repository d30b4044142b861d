import {useSharedValue} from 'react-native-reanimated';
import useHeardAudioEvent from '../../../../hooks/useHeardAudioEvent';
import {PlayheadLine} from '../../../common';

/** Crosses `width` once every `beatCount` beats, without rendering. */
const LoopPlayhead = ({beatCount, width}) => {
  const lapFraction = useSharedValue(0);
  useHeardAudioEvent('loopPosition', ({positionBeats}) =>
    lapFraction.set(Math.max(positionBeats / beatCount, 0) % 1),
  );
  return <PlayheadLine position={lapFraction} end={1} width={width} />;
};

export default LoopPlayhead;
