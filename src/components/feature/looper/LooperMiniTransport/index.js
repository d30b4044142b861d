import capitalize from 'lodash/capitalize';
import {useDispatch, useSelector} from 'react-redux';
import {getLaneName, isLaneRecording} from '../../../../domain/looper';
import {
  selectIsLoopRunning,
  selectLanes,
} from '../../../../stores/slices/looper/selectors';
import {stopLooper} from '../../../../stores/slices/looper/thunks';
import {selectTempoBpm} from '../../../../stores/slices/tools/selectors';
import {MiniTransport} from '../../../common';

const LooperMiniTransport = ({onOpen}) => {
  const dispatch = useDispatch();
  const isRunning = useSelector(selectIsLoopRunning);
  const bpm = useSelector(selectTempoBpm);
  const lane = useSelector(state => selectLanes(state).find(isLaneRecording));

  return isRunning ? (
    <MiniTransport
      icon={lane ? 'record' : 'repeat'}
      title={lane ? capitalize(lane.state) : 'Loop'}
      stopLabel="Stop the loop"
      onOpen={onOpen}
      onStop={() => dispatch(stopLooper())}
      detail={lane ? getLaneName(lane) : `${bpm} BPM`}
    />
  ) : null;
};

export default LooperMiniTransport;
