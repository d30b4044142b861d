import {measurePeak, measureToneDb} from '../support/measurements';
import {createSine, sliceSeconds} from '../support/signals';
import {
  DETUNE_WINDOW_SEC,
  getRelativeError,
  measureCorrelation,
  measureDetuneCents,
  measureFrequencyHz,
  splitIntoWindows,
} from './support/analysis';
import {renderEffect} from './support/renderEffect';

const TONE_HZ = 1000;

const renderVoices = async (params, frequencyHz) => {
  const input = createSine({frequencyHz, seconds: 7});
  const {left, right} = await renderEffect(
    'chorus',
    {mix: 100, width: 100, ...params},
    input,
  );
  return [left, right].map(side => sliceSeconds(side, 1));
};

const renderDetuneCents = async params =>
  (await renderVoices(params, TONE_HZ)).map(voice =>
    measureDetuneCents(voice, TONE_HZ),
  );

test.each([0.5, 2, 8])('the pitch cycles at a Rate of %d Hz', async rate => {
  const [detuneCents] = await renderDetuneCents({rate});
  expect(
    getRelativeError(
      measureFrequencyHz(detuneCents, 1 / DETUNE_WINDOW_SEC),
      rate,
    ),
  ).toBeLessThan(0.01);
});

test.each([
  {rate: 0.5, depth: 50, expectedCents: 11},
  {rate: 0.5, depth: 100, expectedCents: 22},
  {rate: 8, depth: 50, expectedCents: 25},
  {rate: 8, depth: 100, expectedCents: 50},
])(
  'a Depth of $depth at $rate Hz detunes by $expectedCents cents',
  async ({expectedCents, ...params}) => {
    const [detuneCents] = await renderDetuneCents(params);
    expect(
      getRelativeError(measurePeak(detuneCents), expectedCents),
    ).toBeLessThan(0.05);
  },
);

test('the two sides move in quadrature', async () => {
  expect(
    measureCorrelation(...(await renderDetuneCents({rate: 1}))),
  ).toBeCloseTo(0, 1);
});

test('interpolation keeps the level of an 8 kHz tone within 0.1 dB', async () => {
  const frequencyHz = 8000;
  const [voice] = await renderVoices({rate: 0.05}, frequencyHz);
  const levelsDb = splitIntoWindows(voice, 0.005).map(samples =>
    measureToneDb(samples, frequencyHz),
  );
  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.1);
});
