import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {formatKey} from '../../../../domain/music';
import {selectSongKey} from '../../../../stores/slices/live/selectors';
import {
  settingsChanged,
  songKeyEdited,
} from '../../../../stores/slices/settings';
import {Chip, ListRow, Sheet, Toggle} from '../../../common';
import KeyPicker from '../../chain/KeyPicker';

const SongKeyChip = () => {
  const dispatch = useDispatch();
  const songKey = useSelector(selectSongKey);
  const [isOpen, setIsOpen] = useState(false);
  const setEnabled = isEnabled =>
    dispatch(isEnabled ? songKeyEdited({}) : settingsChanged({songKey: null}));

  return (
    <>
      <Chip
        icon="music-clef-treble"
        title={songKey ? formatKey(songKey, {isShort: true}) : 'Key'}
        label={`Song key: ${songKey ? formatKey(songKey) : 'off'}`}
        color={songKey ? 'accentPale' : 'text'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Song key" onClose={() => setIsOpen(false)}>
        <ListRow
          title="Use one key everywhere"
          subtitle="Pitch Fix and Choir follow it in every preset. The presets are not changed."
          trailing={
            <Toggle
              label="Use one key everywhere"
              value={songKey !== null}
              onChange={setEnabled}
            />
          }
        />
        <KeyPicker
          value={songKey}
          onChange={(name, value) => dispatch(songKeyEdited({[name]: value}))}
        />
      </Sheet>
    </>
  );
};

export default SongKeyChip;
