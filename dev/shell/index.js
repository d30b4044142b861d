import path from 'node:path';
import {loadAddon} from '../addon';
import {createModuleEmitter} from '../moduleEmitter';
import {createCodecs} from './codecs';
import {createFiles} from './files';
import {createRouting} from './routing';

const POLL_INTERVAL_MS = 30;

const CAPABILITIES = {
  canSelectOutput: true,
  hasSongPicker: false,
  routingOptions: ['mixWithOthers'],
};

/**
 * Creates the desktop implementation of docs/audio-interface.md over `soundCard`, with its files
 * under `directory`. `controls` operates the simulated hardware.
 */
export const createDesktopShell = ({directory, soundCard}) => {
  const engine = new (loadAddon().Engine)();
  const emitter = createModuleEmitter();
  const routing = createRouting({engine, soundCard, emit: emitter.emit});
  const codecs = createCodecs(engine, path.join(directory, 'music'));
  const {files, setFreeBytes} = createFiles(directory);
  let midiDevices = [];

  const pollEvents = () => {
    const events = engine.pollEvents();
    if (events.length > 0) {
      emitter.emit('coreEvents', {events});
    }
  };
  const pollTimer = setInterval(pollEvents, POLL_INTERVAL_MS);

  const shell = {
    ...routing.functions,
    ...codecs.functions,
    addListener: emitter.addListener,
    sendCommand: async (name, numbers, strings) =>
      engine.sendCommand(name, numbers, strings),
    getCapabilities: async () => CAPABILITIES,
    // A desktop process is never suspended, so there is nothing to request.
    setBackgroundMode: async () => {},
    listMidiDevices: async () => midiDevices,
  };

  const controls = {
    ...routing.controls,
    pollEvents,
    setFreeBytes,
    setMidiDevices: devices => {
      midiDevices = devices;
      emitter.emit('midiDevicesChanged', {devices});
    },
    sendMidi: (deviceId, bytes) => emitter.emit('midi', {deviceId, bytes}),
  };

  const close = async () => {
    clearInterval(pollTimer);
    emitter.removeAllListeners();
    await Promise.all([shell.stop(), codecs.close()]);
    engine.dispose();
  };

  return {shell, controls, files, close};
};
