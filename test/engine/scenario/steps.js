import {CORE_COMMANDS} from '../../../src/services/audio';

// A scenario is a nested array of these steps, each one line for ../runner/ScenarioRunner.cpp.
// File paths are relative to a temporary directory.

const encodeCommand = (name, options) => ({
  name,
  numbers: [],
  strings: [],
  ...CORE_COMMANDS[name].encode?.(options),
});

const formatCommand = ({name, numbers, strings}) =>
  [
    name,
    numbers.length,
    ...numbers,
    strings.length,
    ...strings.map(text => JSON.stringify(text)),
  ].join(' ');

/** Fails the scenario on an error reply. */
export const sendCommand = (name, options) => {
  const command = encodeCommand(name, options);
  return {line: `sendCommand ${formatCommand(command)}`, command};
};

/** Sends an encoded command and ignores the reply. */
export const tryCommand = command => ({
  line: `tryCommand ${formatCommand(command)}`,
});

export const startStream = sampleRateHz => ({
  line: `startStream ${sampleRateHz}`,
});

export const stopStream = () => ({line: 'stopStream'});

export const loseRoute = () => ({line: 'loseRoute'});

export const processFrames = frameCount => ({
  line: `processFrames ${frameCount}`,
});

/** Processes audio until there is an event called `name` that no earlier step has waited for. */
export const waitForEvent = name => ({line: `waitForEvent ${name}`});

/** Feeds an import job one second of audio. */
export const writeImportFrames = jobId => ({
  line: `writeImportFrames ${jobId}`,
});

/** Reads an export job to its end. */
export const readExportFrames = jobId => ({line: `readExportFrames ${jobId}`});

/** Breaks the audio thread's rules, to prove that the audit notices. */
export const pollInAudioCallback = () => ({line: 'pollInAudioCallback'});
