import fc from 'fast-check';
import {createEngineChain} from '../../../dev/addon/offlineCore';
import {createMicSlot} from '../../../src/services/audio/messages/chainEncoding';
import {
  processFrames,
  sendCommand,
  startStream,
  tryCommand,
} from '../../engine/scenario/steps';
import {MICS, createCoveringChains} from '../../support/chains';

const EXTREME_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  1e-30,
  97,
  1e5,
  -1e5,
  2 ** 31 - 1,
  3e38,
  -3e38,
];
const MUTATION_COUNT = 1500;

/** Returns the scenario's commands in random order, most with one number set to an extreme. */
export const mutateScenario = scenario => {
  const commands = scenario
    .flat(Infinity)
    .map(step => step.command)
    .filter(Boolean);
  const mutations = fc.sample(
    fc.tuple(
      fc.constantFrom(...commands),
      fc.nat(),
      fc.constantFrom(...EXTREME_NUMBERS),
    ),
    {seed: 1, numRuns: MUTATION_COUNT, unbiased: true},
  );
  return [
    startStream(48000),
    mutations.map(([{numbers, ...command}, randomIndex, extreme]) => [
      tryCommand({
        ...command,
        numbers: numbers.map((number, index) =>
          index === randomIndex % (numbers.length + 1) ? extreme : number,
        ),
      }),
      processFrames(500),
    ]),
  ];
};

const engineSlots = [
  createMicSlot(MICS[0]),
  ...createCoveringChains('default').flatMap(
    slots => createEngineChain(slots).slots,
  ),
];

const listExtremeVariants = slot =>
  Object.keys(slot.params)
    .flatMap(name =>
      EXTREME_NUMBERS.map(extreme => ({...slot.params, [name]: extreme})),
    )
    .concat({})
    .map(params => ({...slot, params}));

/** Starts each effect with each parameter at each extreme, and with no parameters. */
export const extremeParameterScenario = [
  startStream(48000),
  engineSlots.flatMap(listExtremeVariants).map((slot, index) => [
    sendCommand('setChain', {
      chainId: String(index),
      mic: null,
      slots: [slot, null, null, null],
    }),
    processFrames(1500),
  ]),
];
