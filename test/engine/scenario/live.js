import {createEngineChain} from '../../../dev/addon/offlineCore';
import {FACTORY_PRESETS} from '../../../src/domain/presets';
import {createMicSlot} from '../../../src/services/audio/messages/chainEncoding';
import {MICS, createCoveringChains} from '../../support/chains';
import {
  loseRoute,
  processFrames,
  sendCommand,
  startStream,
  stopStream,
} from './steps';

const setSlots = (slots, options) =>
  sendCommand('setChain', createEngineChain(slots, options));

const startMonitoring = sampleRateHz => [
  startStream(sampleRateHz),
  sendCommand('setMonitor', {isEnabled: true}),
];

/** Plays each factory preset for `frameCount` frames, with a mic model. */
export const createPresetScenario = (frameCount, repeatCount = 1) => [
  startMonitoring(48000),
  Array(repeatCount).fill(
    FACTORY_PRESETS.map(({id, chain}, index) => [
      setSlots(chain.slots, {chainId: id, mic: MICS[index % MICS.length]}),
      processFrames(frameCount),
    ]),
  ),
];

const editEveryEffect = createCoveringChains('default').map(
  (slots, chainIndex) => [
    ['default', 'max', 'min'].map(setting => [
      setSlots(createCoveringChains(setting)[chainIndex]),
      processFrames(12000),
    ]),
    [true, false, true, false, true, false].map(bypass => [
      setSlots(slots.map(slot => ({...slot, bypass}))),
      processFrames(400),
    ]),
  ],
);

const changeMics = [...MICS, null].map(mic => [
  sendCommand('setMicModel', {mic}),
  sendCommand('getFrequencyResponse', {
    slot: createMicSlot(mic),
    frequenciesHz: [0, 20, 20000],
  }),
  processFrames(300),
]);

const changeInputs = [1, 7, 0].map(channelIndex => [
  sendCommand('setInput', {channelIndex, gainDb: 5 * channelIndex}),
  sendCommand('setPitchDisplay', {isEnabled: channelIndex < 2}),
  processFrames(2000),
]);

const runSoundCheck = [
  'looping',
  'recording',
  'looping',
  'recording',
  'off',
  'looping',
].map(state => [sendCommand('setSoundCheck', {state}), processFrames(3000)]);

export const liveScenario = [48000, 44100, 8000, 192000].map(sampleRateHz => [
  startMonitoring(sampleRateHz),
  editEveryEffect,
  changeMics,
  changeInputs,
  runSoundCheck,
  loseRoute(),
  processFrames(500),
  stopStream(),
]);
