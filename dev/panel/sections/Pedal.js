import {View} from 'react-native';
import {Chip, Slider} from '../../../src/components/common';
import {
  CONTROL_CHANGE,
  MAX_MIDI_VALUE,
  NOTE_OFF,
  NOTE_ON,
  PROGRAM_CHANGE,
} from '../../../src/domain/midi/parser';
import {panelSettings, useValues} from '../../browser/state';
import styles from '../style';
import NumberSetting from './NumberSetting';

const EXPRESSION = {label: 'Expression', min: 0, max: MAX_MIDI_VALUE, step: 1};

const PedalSwitch = ({title, numberName, numberLabel, ...props}) => (
  <View style={styles.pedalCell}>
    <Chip title={title} label={`${title} switch`} delayPressIn={0} {...props} />
    <NumberSetting
      name={numberName}
      label={numberLabel}
      aria-label={`${title} number`}
    />
  </View>
);

const Pedal = ({sendBytes}) => {
  const settings = useValues(panelSettings);
  const sendMessage = (status, ...data) =>
    sendBytes([status + settings.pedalChannel - 1, ...data]);

  const createHoldHandlers = (pressStatus, releaseStatus, number) => ({
    onPressIn: () => sendMessage(pressStatus, number, MAX_MIDI_VALUE),
    onPressOut: () => sendMessage(releaseStatus, number, 0),
  });

  const toggleLatch = () => {
    const isLatched = !settings.isLatched;
    panelSettings.setValues({isLatched});
    sendMessage(
      CONTROL_CHANGE,
      settings.latchingNumber,
      isLatched ? MAX_MIDI_VALUE : 0,
    );
  };

  const moveExpression = expressionValue => {
    panelSettings.setValues({expressionValue});
    sendMessage(CONTROL_CHANGE, settings.expressionNumber, expressionValue);
  };

  return (
    <>
      <View style={styles.pedalGrid}>
        <PedalSwitch
          title="Momentary"
          numberName="momentaryNumber"
          numberLabel="CC"
          {...createHoldHandlers(
            CONTROL_CHANGE,
            CONTROL_CHANGE,
            settings.momentaryNumber,
          )}
        />
        <PedalSwitch
          title="Latching"
          numberName="latchingNumber"
          numberLabel="CC"
          isSelected={settings.isLatched}
          onPress={toggleLatch}
        />
        <PedalSwitch
          title="127 only"
          numberName="triggerNumber"
          numberLabel="CC"
          onPress={() =>
            sendMessage(CONTROL_CHANGE, settings.triggerNumber, MAX_MIDI_VALUE)
          }
        />
        <PedalSwitch
          title="Note"
          numberName="noteNumber"
          numberLabel="Number"
          {...createHoldHandlers(NOTE_ON, NOTE_OFF, settings.noteNumber)}
        />
        <PedalSwitch
          title="Program"
          numberName="programNumber"
          numberLabel="Number"
          onPress={() => sendMessage(PROGRAM_CHANGE, settings.programNumber)}
        />
      </View>
      <Slider
        definition={EXPRESSION}
        value={settings.expressionValue}
        onChange={moveExpression}
      />
      <View style={styles.pedalGrid}>
        <View style={styles.pedalCell}>
          <NumberSetting name="expressionNumber" label="Expression CC" />
        </View>
        <View style={styles.pedalCell}>
          <NumberSetting
            name="pedalChannel"
            label="Pedal channel"
            min={1}
            max={16}
          />
        </View>
      </View>
    </>
  );
};

export default Pedal;
