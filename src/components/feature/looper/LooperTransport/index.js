import {useDispatch, useSelector} from 'react-redux';
import {
  selectHasLoop,
  selectIsLoopRunning,
} from '../../../../stores/slices/looper/selectors';
import {toggleLooperPlayback} from '../../../../stores/slices/looper/thunks';
import {selectIsMetronomeOn} from '../../../../stores/slices/tools/selectors';
import {toggleMetronome} from '../../../../stores/slices/tools/thunks';
import {Button, IconButton, Row} from '../../../common';
import MonitorButton from '../../live/MonitorButton';
import styles from './style';

const LooperTransport = () => {
  const dispatch = useDispatch();
  const hasLoop = useSelector(selectHasLoop);
  const isRunning = useSelector(selectIsLoopRunning);
  const isMetronomeOn = useSelector(selectIsMetronomeOn);

  return (
    <Row>
      <MonitorButton isCompact />
      <Button
        variant={hasLoop ? 'primary' : 'secondary'}
        icon={isRunning ? 'stop' : 'play'}
        title={isRunning ? 'Stop all' : 'Play all'}
        disabled={!hasLoop}
        onPress={() => dispatch(toggleLooperPlayback())}
        style={styles.playButton}
      />
      <IconButton
        role="switch"
        aria-checked={isMetronomeOn}
        label="Click"
        icon="metronome"
        isFilled
        isActive={isMetronomeOn}
        onPress={() => dispatch(toggleMetronome())}
      />
    </Row>
  );
};

export default LooperTransport;
