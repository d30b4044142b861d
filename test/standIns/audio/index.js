import fs from 'node:fs';
import {createModuleEmitter} from '../../../dev/moduleEmitter';
import {createRouting} from '../../../dev/shell/routing';
import {createCodedError} from '../../../src/utils/errors';
import {createStandInEngine} from './engine';

const POLL_INTERVAL_MS = 30;

const probeFile = async uri => {
  if (!fs.existsSync(new URL(uri))) {
    throw createCodedError('fileUnreadable', `Cannot open ${uri}`);
  }
  return {durationSec: 0};
};

/** Creates a shell (docs/audio-interface.md) in plain JavaScript, with no addon and no codecs. */
export const createAudioStandIn = ({soundCard}) => {
  const engine = createStandInEngine();
  const {emit, addListener} = createModuleEmitter();
  const {functions, controls} = createRouting({engine, soundCard, emit});
  const pollTimer = setInterval(
    () => emit('coreEvents', {events: engine.pollEvents()}),
    POLL_INTERVAL_MS,
  );

  const shell = {
    ...functions,
    probeFile,
    addListener,
    sendCommand: async (...message) => engine.sendCommand(...message),
    getCapabilities: async () => ({
      canSelectOutput: true,
      hasSongPicker: false,
      routingOptions: [],
    }),
    setBackgroundMode: async () => {},
    listMidiDevices: async () => [],
    browseSongs: async () => [],
    decodeFile: async () => {},
    encodeM4a: async () => {},
  };

  return {shell, controls, close: () => clearInterval(pollTimer)};
};
