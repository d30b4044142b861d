import {
  createEngineChain,
  createMonitoringCore,
  createOfflineCore,
} from '../../dev/addon/offlineCore';
import {synthesizeVowel} from '../../dev/singer';
import {pollEventsNamed} from '../support/pollEventsNamed';
import {createImpulse, createSilence, createSine} from '../support/signals';

const createVowel = pitchHz =>
  synthesizeVowel({
    pitchHz,
    durationSec: 3,
  }).subarray(0, 96000);

const measureLevel = (core, input) => {
  core.process(input);
  return pollEventsNamed(core, 'level')[0];
};

test('the input peak includes the gain and does not need the monitor', async () => {
  const core = createOfflineCore();
  await core.audio.setInput({channelIndex: 0, gainDb: 6});
  expect(measureLevel(core, createSine({amplitude: 0.1}))).toMatchObject({
    inputPeakDb: expect.closeTo(-14),
    outputPeakDb: -100,
  });
});

test('the output peak is measured after the limiter', async () => {
  const {outputPeakDb} = measureLevel(
    await createMonitoringCore(),
    createSine({amplitude: 2}),
  );
  expect(outputPeakDb).toBeCloseTo(-0.09);
});

test('a one-frame peak is reported once, however late the poll', () => {
  const core = createOfflineCore();
  expect(
    measureLevel(core, createImpulse({amplitude: 1, seconds: 5})).inputPeakDb,
  ).toBe(0);
  expect(measureLevel(core, createSilence()).inputPeakDb).toBe(-100);
});

test('no level is sent while no audio is processed', () => {
  const core = createOfflineCore();
  measureLevel(core, createSine());
  expect(pollEventsNamed(core, 'level')).toEqual([]);
});

test('the pitch is reported only while the display is on', async () => {
  const core = createOfflineCore();
  await core.audio.setPitchDisplay({isEnabled: true});
  expect(
    Math.abs(measureLevel(core, createVowel(196)).pitchHz - 196),
  ).toBeLessThan(2);
  await core.audio.setPitchDisplay({isEnabled: false});
  expect(measureLevel(core, createVowel(196)).pitchHz).toBe(0);
});

test('each slot has its own meter', async () => {
  const core = await createMonitoringCore([
    {effectType: null},
    {effectType: 'compressor'},
  ]);
  const {slotMeters} = measureLevel(core, createSine({amplitude: 0.9}));
  expect(slotMeters.map(meter => meter.gainReductionDb !== 0)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

describe('the chain latency', () => {
  const morph = {effectType: 'morph'};
  const measureLatencyMs = async (slots, pitchHz) =>
    measureLevel(await createMonitoringCore(slots), createVowel(pitchHz))
      .chainLatencyMs;

  test('is longer for a lower voice', async () => {
    expect(await measureLatencyMs([morph], 100)).toBeGreaterThan(
      await measureLatencyMs([morph], 400),
    );
  });

  test('grows with a second pitch effect', async () => {
    expect(
      await measureLatencyMs([morph, {effectType: 'pitchFix'}], 200),
    ).toBeGreaterThan(await measureLatencyMs([morph], 200));
  });

  test('is 0 once the pitch effect is bypassed', async () => {
    const core = await createMonitoringCore([morph]);
    core.process(createVowel(200));
    await core.audio.setChain(createEngineChain([{...morph, bypass: true}]));
    expect(measureLevel(core, createVowel(200)).chainLatencyMs).toBe(0);
  });
});
