const createDevice = (id, name, kind, channelCount) => ({
  id,
  name,
  kind,
  channelCount,
});

const BUILT_IN = {
  input: createDevice('builtInMic', 'Built-in microphone', 'builtIn', 1),
  output: createDevice('builtInSpeaker', 'Built-in speaker', 'builtIn', 2),
};

const ACCESSORIES = {
  headphones: {output: createDevice('headphones', 'Headphones', 'wired', 2)},
  usbInterface: {
    input: createDevice('usbInput', 'USB interface', 'usb', 2),
    output: createDevice('usbOutput', 'USB interface', 'usb', 2),
  },
  bluetoothHeadset: {
    output: createDevice(
      'bluetoothHeadset',
      'Bluetooth headset',
      'bluetooth',
      2,
    ),
  },
};

/** Lists the built-in devices, then those of `accessoryIds` in plug order. */
export const listDevices = accessoryIds => {
  const hardware = [BUILT_IN, ...accessoryIds.map(id => ACCESSORIES[id])];
  return {
    inputs: hardware.flatMap(({input}) => input ?? []),
    outputs: hardware.map(({output}) => output),
  };
};

// As on a phone, the system's choice is the device that was plugged in last.
const selectDevice = (devices, deviceId) =>
  devices.find(({id}) => id === deviceId) ?? devices.at(-1);

export const selectDevices = (
  {inputs, outputs},
  {inputDeviceId, outputDeviceId, isInputEnabled},
) => ({
  input: isInputEnabled ? selectDevice(inputs, inputDeviceId) : null,
  output: selectDevice(outputs, outputDeviceId),
});
