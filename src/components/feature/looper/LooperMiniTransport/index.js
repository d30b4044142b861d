import capitalize from 'lodash/capitalize';
import {useDispatch, useSelector} from 'react-redux';
import {
  formatLoop,
  getLaneName,
  isLaneRecording,
} from '../../../../domain/looper';
import {
  selectIsLoopRunning,
  selectLanes,
  selectLoop,
} from '../../../../stores/slices/looper/selectors';
import {stopLooper} from '../../../../stores/slices/looper/thunks';
import {MiniTransport, Text} from '../../../common';

const LooperMiniTransport = ({onOpen}) => {
  const dispatch = useDispatch();
  const isRunning = useSelector(selectIsLoopRunning);
  const loop = useSelector(selectLoop);
  const lane = useSelector(state => selectLanes(state).find(isLaneRecording));

  return isRunning ? (
    <MiniTransport
      icon={lane ? 'record' : 'repeat'}
      title={lane ? `${capitalize(lane.state)} ${getLaneName(lane)}` : 'Loop'}
      stopLabel="Stop the loop"
      onOpen={onOpen}
      onStop={() => dispatch(stopLooper())}>
      <Text variant="caption">{formatLoop(loop)}</Text>
    </MiniTransport>
  ) : null;
};

export default LooperMiniTransport;
