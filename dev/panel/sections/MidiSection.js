import {InlineNotice} from '../../../src/components/common';
import {pageStatus, panelSettings, useValues} from '../../browser/state';
import {PanelSection} from '../parts';
import Pedal from './Pedal';
import SettingSwitch from './SettingSwitch';

const MidiSection = ({sendPedalBytes}) => {
  const {isPedalPlugged} = useValues(panelSettings);
  const {webMidiError} = useValues(pageStatus);
  return (
    <PanelSection title="Controllers" icon="midi-port">
      <SettingSwitch
        name="isWebMidiEnabled"
        label="Web MIDI"
        hint="Controllers plugged into this computer"
      />
      {webMidiError && <InlineNotice isError message={webMidiError} />}
      <SettingSwitch
        name="isPedalPlugged"
        label="MIDI pedal"
        hint="A simulated foot controller"
      />
      {isPedalPlugged && <Pedal sendBytes={sendPedalBytes} />}
    </PanelSection>
  );
};

export default MidiSection;
