import {useDispatch, useSelector} from 'react-redux';
import useServices from '../../../../hooks/useServices';
import {selectIsMicrophoneDenied} from '../../../../stores/slices/audio/selectors';
import {streamRetryRequested} from '../../../../stores/slices/audio';
import {InlineNotice} from '../../../common';

const STREAM_FAULT_MESSAGES = {
  interrupted: 'Audio is paused while a call or another app is using it.',
  unavailable:
    'The audio device could not be opened. Another app may be using it.',
};

/** Says why the microphone cannot be heard or recorded. Renders nothing while it can. */
const AudioFaultNotice = () => {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  const isMicrophoneDenied = useSelector(selectIsMicrophoneDenied);
  const streamFault = useSelector(state => state.audio.streamFault);
  const isInputSilent = useSelector(state => state.audio.isInputSilent);

  if (isMicrophoneDenied) {
    return (
      <InlineNotice
        isError
        icon="microphone-off"
        message="Microphone access is off. Allow it to sing and record."
        actionTitle="Open settings"
        onAction={() => permissions.openSettings()}
      />
    );
  }
  if (streamFault) {
    return (
      <InlineNotice
        isError
        message={STREAM_FAULT_MESSAGES[streamFault]}
        actionTitle="Try again"
        onAction={() => dispatch(streamRetryRequested())}
      />
    );
  }
  return isInputSilent ? (
    <InlineNotice
      icon="microphone-question"
      message="The microphone is sending only silence. Check that it is not muted, or choose another input in Settings."
    />
  ) : null;
};

export default AudioFaultNotice;
