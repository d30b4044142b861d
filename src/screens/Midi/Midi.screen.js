import {useSelector} from 'react-redux';
import {ListRow, Screen, Section, Text} from '../../components/common';
import LearnSheet from '../../components/feature/midi/LearnSheet';
import MappingRow from '../../components/feature/midi/MappingRow';
import TargetList from '../../components/feature/midi/TargetList';

const MidiScreen = () => {
  const devices = useSelector(state => state.midi.devices);
  const mappings = useSelector(state => state.midi.mappings);

  return (
    <Screen title="MIDI">
      {devices.map(({id, name}) => (
        <ListRow
          key={id}
          icon="midi-port"
          isIconActive
          title={name}
          subtitle="Connected"
        />
      ))}
      {devices.length === 0 && (
        <ListRow
          icon="midi-port"
          title="No controller connected"
          subtitle="Plug in a USB MIDI pedal or keyboard"
        />
      )}
      <Section title="Mappings">
        {mappings.map(mapping => (
          <MappingRow key={mapping.id} mapping={mapping} />
        ))}
        {mappings.length === 0 && (
          <Text color="textMuted">
            None yet. Choose what to control below, then press your pedal.
          </Text>
        )}
      </Section>
      <Section title="Learn">
        <TargetList />
      </Section>
      <LearnSheet />
    </Screen>
  );
};

export default MidiScreen;
