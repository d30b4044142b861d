import {useDispatch, useSelector} from 'react-redux';
import {
  selectHasInput,
  selectIsInputInUse,
} from '../../../../stores/slices/audio/selectors';
import {selectSoundCheckState} from '../../../../stores/slices/live/selectors';
import {setSoundCheck} from '../../../../stores/slices/live/thunks';
import {Button} from '../../../common';

const PROPS_BY_STATE = {
  off: {nextState: 'recording', title: 'Sound check', icon: 'replay'},
  recording: {
    nextState: 'looping',
    title: 'Sing, then tap',
    icon: 'record-circle',
    variant: 'danger',
  },
  looping: {
    nextState: 'off',
    title: 'Stop check',
    icon: 'stop',
    variant: 'primary',
  },
};

/** Records one phrase and loops it through the live chain. `variant` applies while it is off. */
const SoundCheckButton = ({variant, style}) => {
  const dispatch = useDispatch();
  const state = useSelector(selectSoundCheckState);
  const hasInput = useSelector(selectHasInput);
  const isInputInUse = useSelector(selectIsInputInUse);
  const {nextState, ...buttonProps} = PROPS_BY_STATE[state];

  return (
    <Button
      variant={variant}
      {...buttonProps}
      disabled={state === 'off' && (!hasInput || isInputInUse)}
      onPress={() => dispatch(setSoundCheck(nextState))}
      style={style}
    />
  );
};

export default SoundCheckButton;
