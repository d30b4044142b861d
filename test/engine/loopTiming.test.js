import path from 'node:path';
import times from 'lodash/times';
import {OUTPUT_CHANNEL_COUNT} from '../../dev/addon';
import {createOfflineCore} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';
import {LANE_COUNT} from '../../src/domain/looper';
import {measureMaxDifference} from '../support/measurements';
import {createImpulses, findOnsetFrames} from '../support/onsets';
import {countFrames, createNoise, createSilence} from '../support/signals';
import {createSuiteDirectory} from '../support/temporaryDirectories';

// A bar is 87,938.93 frames, and a whole number of bars makes an hour.
const TEMPO = {bpm: 131, beatsPerBar: 4};

const directory = createSuiteDirectory();

const startOneBarLoop = async fileName => {
  const core = createOfflineCore();
  await core.audio.setMetronome({isEnabled: true, gain: 0.5, ...TEMPO});
  await core.audio.loopRecord({
    laneIndex: 0,
    filePath: path.join(directory, fileName),
    maxLength: {...TEMPO, lengthBars: 1},
  });
  await core.audio.setLoopLanes({
    lanes: times(LANE_COUNT, () => ({isPlaying: true, gain: 1})),
  });
  return core;
};

test('after an hour, the lane and the click are on the same frames of the bar as at the start', async () => {
  const core = await startOneBarLoop('hour.wav');
  const clickFrames = findOnsetFrames(
    core.process(createImpulses(2, [0.25])).left,
  );
  const oneSecond = new Float32Array(countFrames(1) * OUTPUT_CHANNEL_COUNT);
  const silence = createSilence();
  for (let elapsedSec = 2; elapsedSec < 3600; elapsedSec++) {
    core.engine.process(silence, 1, oneSecond, 512);
    core.engine.pollEvents();
  }
  const {left} = core.process(createSilence({seconds: 2}));

  expect(clickFrames).toEqual([0, 21985, 43970, 65955, 87939]);
  expect(findOnsetFrames(left)).toEqual([
    0,
    countFrames(0.25),
    ...clickFrames.slice(1),
  ]);
});

test('the output is the same at every block length', async () => {
  const renderLoop = async blockFrames => {
    const core = await startOneBarLoop(`${blockFrames}.wav`);
    const input = concatSignals(
      createNoise({seconds: 2}),
      createSilence({seconds: 30}),
    );
    return core.process(input, {blockFrames}).left;
  };

  expect(
    measureMaxDifference(await renderLoop(235), await renderLoop(64)),
  ).toBe(0);
});
