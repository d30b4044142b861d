import mitt from 'mitt';
import {createCodedError} from '../../utils/errors';
import * as liveMessages from './messages/live';
import * as looperMessages from './messages/looper';
import * as recorderMessages from './messages/recorder';
import * as toolMessages from './messages/tools';

const MESSAGE_TABLES = [
  liveMessages,
  recorderMessages,
  looperMessages,
  toolMessages,
];

/** name → {encode(options) → {numbers, strings}, decode(reply) → result}; both are optional. */
export const CORE_COMMANDS = Object.assign(
  {},
  ...MESSAGE_TABLES.map(table => table.commands),
);

/** name → decode(message) → payload. */
export const CORE_EVENTS = Object.assign(
  {},
  ...MESSAGE_TABLES.map(table => table.events),
);

const SHELL_EVENTS = [
  'deviceChanged',
  'interruption',
  'midi',
  'midiDevicesChanged',
];

const createCommandMethod =
  (shell, name, {encode, decode}) =>
  async options => {
    const {numbers = [], strings = []} = encode?.(options) ?? {};
    const reply = await shell.sendCommand(name, numbers, strings);
    if (reply.name === 'error') {
      throw createCodedError(...reply.strings);
    }
    return decode?.(reply);
  };

/** Wraps a shell (docs/audio-interface.md) in methods and events with named fields. */
export const createAudioService = shell => {
  const emitter = mitt();
  let streamOptions = null;

  shell.addListener('coreEvents', ({events}) => {
    events.forEach(event =>
      emitter.emit(event.name, CORE_EVENTS[event.name](event)),
    );
  });
  SHELL_EVENTS.forEach(name =>
    shell.addListener(name, payload => emitter.emit(name, payload)),
  );

  const start = options => {
    streamOptions = options;
    return shell.start(options);
  };

  const commandMethods = Object.entries(CORE_COMMANDS).map(([name, codec]) => [
    name,
    createCommandMethod(shell, name, codec),
  ]);

  return {
    ...Object.fromEntries(commandMethods),
    on: (name, listener) => {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    },
    start,
    setBuffer: bufferFrames => start({...streamOptions, bufferFrames}),
    stop: () => shell.stop(),
    getRoute: () => shell.getRoute(),
    listDevices: () => shell.listDevices(),
    getCapabilities: () => shell.getCapabilities(),
    setRouting: enabledOptions => shell.setRouting(enabledOptions),
    setBackgroundMode: mode => shell.setBackgroundMode(mode),
    listMidiDevices: () => shell.listMidiDevices(),
    browseSongs: () => shell.browseSongs(),
    probeFile: uri => shell.probeFile(uri),
    decodeFile: (jobId, uri) => shell.decodeFile(jobId, uri),
    encodeM4a: (jobId, path, sampleRateHz) =>
      shell.encodeM4a(jobId, path, sampleRateHz),
  };
};
