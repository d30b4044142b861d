import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {MIDI_TARGET_GROUPS} from '../../../../domain/midi/targets';
import {learnStarted} from '../../../../stores/slices/midi';
import {FilterBar, ListRow} from '../../../common';

const GROUP_OPTIONS = MIDI_TARGET_GROUPS.map(({title}, index) => ({
  title,
  value: index,
}));

const TargetList = () => {
  const dispatch = useDispatch();
  const [groupIndex, setGroupIndex] = useState(0);
  return (
    <>
      <FilterBar
        label="What to control"
        options={GROUP_OPTIONS}
        value={groupIndex}
        onChange={setGroupIndex}
      />
      {MIDI_TARGET_GROUPS[groupIndex].targets.map(({id, title}) => (
        <ListRow
          key={id}
          title={title}
          label={`Learn ${title}`}
          trailingIcon="plus-circle-outline"
          onPress={() => dispatch(learnStarted(id))}
        />
      ))}
    </>
  );
};

export default TargetList;
