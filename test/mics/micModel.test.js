import mean from 'lodash/mean';
import {
  createMonitoringCore,
  createOfflineCore,
} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';
import {synthesizeSinger, VOICE_TYPES} from '../../dev/singer';
import {
  DEFAULT_MIC_SETTINGS,
  MIC_MODELS,
  resolveEngineMic,
  SOURCE_MICS,
} from '../../src/domain/mics';
import {
  findClosestModels,
  HALF_OCTAVE_FREQUENCIES_HZ,
  measureAliasingDb,
  measureGainDb,
  measureResponseDb,
  renderSine,
} from '../support/measureMics';
import {
  measureMaxSecondDifference,
  measurePeak,
  measureRmsDb,
} from '../support/measurements';
import {renderChain} from '../support/renderChain';
import {
  createImpulse,
  createSine,
  SAMPLE_RATES_HZ,
  sliceSeconds,
} from '../support/signals';

const MIC_MODEL_IDS = MIC_MODELS.map(model => model.id);

const createMic = (micModelId, {sourceMicId, ...settings} = {}) =>
  resolveEngineMic({
    micModelId,
    sourceMicId,
    micSettings: {...DEFAULT_MIC_SETTINGS, ...settings},
  });

const subtractResponses = (firstDb, secondDb) =>
  firstDb.map((gainDb, index) => gainDb - secondDb[index]);

describe.each(MIC_MODEL_IDS)('%s', micModelId => {
  const mic = createMic(micModelId);

  test.each(SAMPLE_RATES_HZ)(
    'is within 0.1 dB of its drawn curve at %i Hz',
    async sampleRateHz => {
      const {audio, engine} = createOfflineCore({sampleRateHz});
      const drawnDb = await audio.getFrequencyResponse({
        slot: {effectType: 'micModel', params: mic},
        frequenciesHz: HALF_OCTAVE_FREQUENCIES_HZ,
      });
      engine.dispose();
      const measuredDb = await measureResponseDb(mic, sampleRateHz);
      expect(measurePeak(subtractResponses(measuredDb, drawnDb))).toBeLessThan(
        0.1,
      );
    },
  );

  test('responds to an impulse in the same frame', async () => {
    const impulse = createImpulse({seconds: 0.01});
    const {left} = await renderChain(impulse, [], {mic});
    expect(left[0]).toBeGreaterThan(0.1 * measurePeak(left));
  });

  test('aliases below -70 dB at the default drive', async () => {
    expect(await measureAliasingDb(mic, 44100)).toBeLessThan(-70);
  });
});

test('every model is within 1 dB of the dry level on synthesized singers', async () => {
  const input = concatSignals(
    ...Object.keys(VOICE_TYPES).map(voiceType => synthesizeSinger({voiceType})),
  );
  const dryDb = measureRmsDb(input);
  const mismatches = [];
  for (const micModelId of MIC_MODEL_IDS) {
    const {left} = await renderChain(input, [], {mic: createMic(micModelId)});
    const changeDb = measureRmsDb(left) - dryDb;
    if (Math.abs(changeDb) > 1) {
      mismatches.push({micModelId, changeDb});
    }
  }
  expect(mismatches).toEqual([]);
});

test('any two models differ by at least 0.7 dB RMS', async () => {
  expect((await findClosestModels()).distanceDb).toBeGreaterThanOrEqual(0.7);
});

describe('distance', () => {
  const measureBassDb = async (micModelId, distanceCm) => {
    const mic = createMic(micModelId, {distanceCm, drive: 0});
    return (await measureGainDb(mic, 100)) - (await measureGainDb(mic, 8000));
  };
  const measureProximityDb = async micModelId =>
    (await measureBassDb(micModelId, 3)) -
    (await measureBassDb(micModelId, 28));

  test('a cardioid capsule gains 12.3 dB at 100 Hz from 30 cm to 5 cm', async () => {
    // This capsule is 2 cm behind the grille.
    expect(await measureProximityDb('amberTube')).toBeCloseTo(12.25, 1);
  });

  test('a figure-8 gains more than a cardioid', async () => {
    expect(await measureProximityDb('satinRibbon')).toBeGreaterThan(15);
  });

  test('a ported broadcast mic gains little', async () => {
    expect(await measureProximityDb('anchor')).toBeLessThan(2);
  });

  test('an omni gains nothing', async () => {
    expect(await measureProximityDb('bluesBullet')).toBe(0);
  });
});

test('the low cut is 3 dB down at its setting and 12 dB down an octave below', async () => {
  const measureCutDb = async frequencyHz =>
    (await measureGainDb(
      createMic('truePencil', {lowCutHz: 200}),
      frequencyHz,
    )) -
    (await measureGainDb(createMic('truePencil', {lowCutHz: 20}), frequencyHz));
  expect(await measureCutDb(200)).toBeCloseTo(-3, 1);
  expect(await measureCutDb(100)).toBeCloseTo(-12.3, 1);
});

describe('drive', () => {
  const measureHarmonicsDb = async (micModelId, drive, frequencyHz = 220) => {
    const getLevelDb = await renderSine(createMic(micModelId, {drive}), {
      frequencyHz,
    });
    const [firstDb, secondDb, thirdDb] = [1, 2, 3].map(harmonic =>
      getLevelDb(harmonic * frequencyHz),
    );
    return {secondDb: secondDb - firstDb, thirdDb: thirdDb - firstDb};
  };

  test('0% adds no harmonics', async () => {
    const {secondDb, thirdDb} = await measureHarmonicsDb('amberTube', 0);
    expect(Math.max(secondDb, thirdDb)).toBeLessThan(-100);
  });

  test('a tube adds mostly the second harmonic', async () => {
    const {secondDb, thirdDb} = await measureHarmonicsDb('amberTube', 25);
    expect(secondDb).toBeGreaterThan(thirdDb + 15);
  });

  test('a transformer adds only odd harmonics', async () => {
    const {secondDb, thirdDb} = await measureHarmonicsDb('stageBall', 100);
    expect(thirdDb).toBeGreaterThan(-25);
    expect(secondDb).toBeLessThan(-100);
  });

  test('a transformer leaves the treble clean', async () => {
    const {thirdDb} = await measureHarmonicsDb('stageBall', 100, 4000);
    expect(thirdDb).toBeLessThan(-80);
  });

  test('a tube adds no DC offset', async () => {
    const mic = createMic('bluesBullet', {drive: 100});
    const {left} = await renderChain(createSine(), [], {mic});
    expect(Math.abs(mean(sliceSeconds(left, 0.5)))).toBeLessThan(1e-5);
  });
});

test.each(SOURCE_MICS.filter(({id}) => id !== 'neutral'))(
  'the correction for $id is audible and boosts by under 6 dB',
  async ({id: sourceMicId}) => {
    const correctionDb = subtractResponses(
      await measureResponseDb(createMic('truePencil', {sourceMicId})),
      await measureResponseDb(createMic('truePencil')),
    );
    expect(measurePeak(correctionDb)).toBeGreaterThan(2);
    expect(Math.max(...correctionDb)).toBeLessThan(6);
  },
);

test.each([
  [
    'models',
    [null, ...MIC_MODEL_IDS, 'ballroomRibbon', null].map(id => createMic(id)),
  ],
  [
    'settings',
    [
      {distanceCm: 3},
      {distanceCm: 60},
      {lowCutHz: 300},
      {drive: 100},
      {sourceMicId: 'stageDynamic'},
    ].map(settings => createMic('amberTube', settings)),
  ],
])('switching %s makes no click', async (_, mics) => {
  const core = await createMonitoringCore();
  // Not a whole number of cycles, so that switches land at many phases.
  const stepSec = 0.151;
  const input = createSine({seconds: stepSec * mics.length});
  const outputs = [];
  for (const [index, mic] of mics.entries()) {
    await core.audio.setMicModel({mic});
    const step = sliceSeconds(input, index * stepSec, (index + 1) * stepSec);
    outputs.push(core.process(step).left);
    core.pollEvents();
  }
  core.engine.dispose();
  const output = sliceSeconds(concatSignals(...outputs), 0.01);
  expect(measureMaxSecondDifference(output)).toBeLessThan(0.001);
});
