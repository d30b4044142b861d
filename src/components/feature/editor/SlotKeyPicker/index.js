import {useDispatch, useSelector} from 'react-redux';
import {selectSongKey} from '../../../../stores/slices/live/selectors';
import {
  settingsChanged,
  songKeyEdited,
} from '../../../../stores/slices/settings';
import {InlineNotice} from '../../../common';
import KeyPicker from '../../chain/KeyPicker';

/** Edits a slot's key, or the song key while that overrides it on Live. */
const SlotKeyPicker = ({slot, isLive, onChange}) => {
  const dispatch = useDispatch();
  const songKey = useSelector(selectSongKey);
  if (!isLive || !songKey) {
    return <KeyPicker value={slot.params} onChange={onChange} />;
  }
  return (
    <>
      <InlineNotice
        icon="music-clef-treble"
        message="The song key is on, so this key applies to every preset."
        actionTitle="Turn off"
        onAction={() => dispatch(settingsChanged({songKey: null}))}
      />
      <KeyPicker
        value={songKey}
        onChange={(name, value) => dispatch(songKeyEdited({[name]: value}))}
      />
    </>
  );
};

export default SlotKeyPicker;
