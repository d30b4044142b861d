import {pageStatus, panelSettings} from './state';

const PEDAL = {id: 'devPedal', name: 'Dev pedal'};

/** Reports the panel's pedal and the Web MIDI inputs to the shell. Returns the pedal's send function. */
export const connectMidi = controls => {
  let access = null;

  const updateDevices = () => {
    const {isPedalPlugged, isWebMidiEnabled} = panelSettings.getValues();
    const inputs = [...(access?.inputs.values() ?? [])].filter(
      ({state}) => state === 'connected',
    );
    inputs.forEach(input => {
      input.onmidimessage = isWebMidiEnabled
        ? ({data}) => controls.sendMidi(input.id, [...data])
        : null;
    });
    const devices = [
      ...(isPedalPlugged ? [PEDAL] : []),
      ...(isWebMidiEnabled ? inputs : []),
    ];
    controls.setMidiDevices(devices.map(({id, name}) => ({id, name})));
  };

  const requestAccess = async () => {
    try {
      access = await navigator.requestMIDIAccess();
      access.onstatechange = updateDevices;
      pageStatus.setValues({webMidiError: null});
      updateDevices();
    } catch {
      pageStatus.setValues({
        webMidiError:
          'This browser refused MIDI access or does not support it.',
      });
      panelSettings.setValues({isWebMidiEnabled: false});
    }
  };

  // Start-up must not prompt, so access is restored only while it is still granted.
  const restoreAccess = async () => {
    const {state} = await navigator.permissions.query({name: 'midi'});
    if (state === 'granted') {
      await requestAccess();
    } else {
      panelSettings.setValues({isWebMidiEnabled: false});
    }
  };

  panelSettings.watchValue('isPedalPlugged', updateDevices);
  panelSettings.watchValue('isWebMidiEnabled', isEnabled =>
    isEnabled ? requestAccess() : updateDevices(),
  );
  updateDevices();
  if (panelSettings.getValues().isWebMidiEnabled) {
    restoreAccess();
  }

  return bytes => controls.sendMidi(PEDAL.id, bytes);
};
