import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasInput} from '../../../../stores/slices/audio/selectors';
import {selectIsRecording} from '../../../../stores/slices/recorder/selectors';
import {toggleRecording} from '../../../../stores/slices/recorder/transportThunks';
import {Touchable} from '../../../common';
import styles from './style';

const RecordButton = () => {
  const dispatch = useDispatch();
  const hasInput = useSelector(selectHasInput);
  const isRecording = useSelector(selectIsRecording);
  return (
    <Touchable
      label={isRecording ? 'Stop recording' : 'Record'}
      disabled={!hasInput && !isRecording}
      onPress={() => dispatch(toggleRecording())}
      style={styles.recordRing}>
      <View style={[styles.recordFill, isRecording && styles.recordingFill]} />
    </Touchable>
  );
};

export default RecordButton;
