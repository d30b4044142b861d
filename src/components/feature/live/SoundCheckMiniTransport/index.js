import {useDispatch, useSelector} from 'react-redux';
import {selectSoundCheckState} from '../../../../stores/slices/live/selectors';
import {setSoundCheck} from '../../../../stores/slices/live/thunks';
import {MiniTransport} from '../../../common';

const SoundCheckMiniTransport = ({onOpen}) => {
  const dispatch = useDispatch();
  const state = useSelector(selectSoundCheckState);
  return state === 'off' ? null : (
    <MiniTransport
      icon="replay"
      title="Sound check"
      stopLabel="Stop sound check"
      onOpen={onOpen}
      onStop={() => dispatch(setSoundCheck('off'))}
      detail={state === 'recording' ? 'Listening' : 'Replaying your phrase'}
    />
  );
};

export default SoundCheckMiniTransport;
