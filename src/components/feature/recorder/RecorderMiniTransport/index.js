import {useDispatch, useSelector} from 'react-redux';
import {
  selectIsPlaying,
  selectIsRecording,
  selectProject,
} from '../../../../stores/slices/recorder/selectors';
import {stopTransport} from '../../../../stores/slices/recorder/transportThunks';
import {MiniTransport} from '../../../common';
import PlayheadTime from '../../timeline/PlayheadTime';

const RecorderMiniTransport = ({onOpen}) => {
  const dispatch = useDispatch();
  const name = useSelector(state => selectProject(state).name);
  const isPlaying = useSelector(selectIsPlaying);
  const isRecording = useSelector(selectIsRecording);

  return isPlaying || isRecording ? (
    <MiniTransport
      icon={isRecording ? 'record' : 'play'}
      title={isRecording ? `Recording ${name}` : name}
      stopLabel={isRecording ? 'Stop recording' : 'Stop playback'}
      onOpen={onOpen}
      onStop={() => dispatch(stopTransport())}
      detail={<PlayheadTime variant="caption" />}
    />
  ) : null;
};

export default RecorderMiniTransport;
