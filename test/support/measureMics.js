import mean from 'lodash/mean';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {MIC_MODELS, resolveEngineMic} from '../../src/domain/mics';
import {convertDbToGain, measureToneDb} from './measurements';
import {renderChain} from './renderChain';
import {createSine, sliceSeconds} from './signals';

const SETTLING_SEC = 0.1;

/** 80 Hz to 14.5 kHz. */
export const HALF_OCTAVE_FREQUENCIES_HZ = range(16).map(
  index => 80 * 2 ** (index / 2),
);

/** Returns a function that reads the level at any frequency of the mic's response to a sine. */
export const renderSine = async (mic, {sampleRateHz, ...sineOptions}) => {
  const input = createSine({seconds: 0.25, sampleRateHz, ...sineOptions});
  const {left} = await renderChain(input, [], {mic, sampleRateHz});
  const output = sliceSeconds(left, SETTLING_SEC, Infinity, sampleRateHz);
  const inputDb = measureToneDb(input, sineOptions.frequencyHz, sampleRateHz);
  return frequencyHz =>
    measureToneDb(output, frequencyHz, sampleRateHz) - inputDb;
};

export const measureGainDb = async (mic, frequencyHz, sampleRateHz) =>
  (await renderSine(mic, {frequencyHz, sampleRateHz, amplitude: 0.1}))(
    frequencyHz,
  );

export const measureResponseDb = (mic, sampleRateHz) =>
  Promise.all(
    HALF_OCTAVE_FREQUENCIES_HZ.map(frequencyHz =>
      measureGainDb(mic, frequencyHz, sampleRateHz),
    ),
  );

const getToneDistanceDb = (firstResponseDb, secondResponseDb) => {
  const differencesDb = firstResponseDb.map(
    (gainDb, index) => gainDb - secondResponseDb[index],
  );
  const offsetDb = mean(differencesDb);
  return Math.sqrt(mean(differencesDb.map(value => (value - offsetDb) ** 2)));
};

/** Returns {micModelIds, distanceDb} for the two models whose responses differ least, level aside. */
export const findClosestModels = async () => {
  const responsesDb = [];
  for (const {id} of MIC_MODELS) {
    responsesDb.push(
      await measureResponseDb(resolveEngineMic({micModelId: id})),
    );
  }
  const pairs = MIC_MODELS.flatMap((model, index) =>
    range(index).map(otherIndex => ({
      micModelIds: [MIC_MODELS[otherIndex].id, model.id],
      distanceDb: getToneDistanceDb(
        responsesDb[index],
        responsesDb[otherIndex],
      ),
    })),
  );
  return minBy(pairs, 'distanceDb');
};

const listAliasFrequenciesHz = (frequencyHz, sampleRateHz) => {
  const firstHarmonic = Math.ceil(sampleRateHz / 2 / frequencyHz);
  return range(firstHarmonic, firstHarmonic + 4).map(harmonic => {
    const wrappedHz = (harmonic * frequencyHz) % sampleRateHz;
    return Math.min(wrappedHz, sampleRateHz - wrappedHz);
  });
};

/**
 * Returns the strongest alias relative to its tone, over sines from 2.5 to 15 kHz. Each is as loud
 * as it can be without reaching the output limiter.
 */
export const measureAliasingDb = async (mic, sampleRateHz) => {
  const aliasLevelsDb = [];
  for (const frequencyHz of [2530, 3710, 5030, 6170, 8230, 12310, 15070]) {
    const gainDb = await measureGainDb(mic, frequencyHz, sampleRateHz);
    const amplitude = 0.9 / Math.max(1, convertDbToGain(gainDb));
    const getLevelDb = await renderSine(mic, {
      frequencyHz,
      sampleRateHz,
      amplitude,
    });
    aliasLevelsDb.push(
      ...listAliasFrequenciesHz(frequencyHz, sampleRateHz).map(
        aliasHz => getLevelDb(aliasHz) - getLevelDb(frequencyHz),
      ),
    );
  }
  return Math.max(...aliasLevelsDb);
};
