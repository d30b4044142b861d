import {useDispatch, useSelector} from 'react-redux';
import {getLaneName, isLaneRecording} from '../../../../domain/looper';
import {selectHasInput} from '../../../../stores/slices/audio/selectors';
import {toggleLaneRecording} from '../../../../stores/slices/looper/thunks';
import {Icon, Touchable} from '../../../common';
import styles from './style';

const OVERDUB_ACTION = {verb: 'Overdub', icon: 'layers-plus'};

const ACTIONS_BY_LANE_STATE = {
  empty: {verb: 'Record', icon: 'circle'},
  recording: {verb: 'Finish recording', icon: 'repeat'},
  overdubbing: {verb: 'Finish overdubbing', icon: 'repeat'},
  playing: OVERDUB_ACTION,
  stopped: OVERDUB_ACTION,
};

/** Starts and ends a pass. It has no haptic, which the mic would record. */
const PassButton = ({lane}) => {
  const dispatch = useDispatch();
  const hasInput = useSelector(selectHasInput);
  const {verb, icon} = ACTIONS_BY_LANE_STATE[lane.state];
  const isRecording = isLaneRecording(lane);

  return (
    <Touchable
      label={`${verb} ${getLaneName(lane)}`}
      disabled={!hasInput && !isRecording}
      onPress={() => dispatch(toggleLaneRecording(lane.index))}
      style={[styles.passButton, isRecording && styles.recordingButton]}>
      <Icon
        name={icon}
        size={26}
        color={isRecording ? 'textOnAccent' : 'danger'}
      />
    </Touchable>
  );
};

export default PassButton;
