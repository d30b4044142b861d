import {useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {addTap, getTappedBpm} from '../../../../domain/metronome';
import {selectIsLoopRunning} from '../../../../stores/slices/looper/selectors';
import {settingsChanged} from '../../../../stores/slices/settings';
import {Button} from '../../../common';

const TapTempoButton = ({style}) => {
  const dispatch = useDispatch();
  const isTempoHeld = useSelector(selectIsLoopRunning);
  const tapTimesMs = useRef([]);

  // The event's own time is unaffected by a busy JavaScript thread.
  const handleTap = ({nativeEvent, timeStamp}) => {
    tapTimesMs.current = addTap(
      tapTimesMs.current,
      nativeEvent.timestamp ?? timeStamp,
    );
    const metronomeBpm = getTappedBpm(tapTimesMs.current);
    if (metronomeBpm) {
      dispatch(settingsChanged({metronomeBpm}));
    }
  };

  return (
    <Button
      icon="gesture-tap"
      title="Tap tempo"
      disabled={isTempoHeld}
      onPress={handleTap}
      style={style}
    />
  );
};

export default TapTempoButton;
