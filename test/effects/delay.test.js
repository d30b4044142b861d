import sum from 'lodash/sum';
import {concatSignals} from '../../dev/samples';
import {measurePeak, measureRmsDb} from '../support/measurements';
import {
  SAMPLE_RATES_HZ,
  countFrames,
  createImpulse,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {splitIntoWindows} from './support/analysis';
import {measureSineGainDb, renderEffect} from './support/renderEffect';

const renderEchoes = (params, input, options) =>
  renderEffect('delay', {mix: 100, ...params}, input, options);

describe.each(SAMPLE_RATES_HZ)('at %i Hz', sampleRateHz => {
  const findEchoFrame = async (params, bpm) => {
    const {left} = await renderEchoes(params, createImpulse({seconds: 2}), {
      sampleRateHz,
      bpm,
    });
    return left.indexOf(measurePeak(left));
  };

  test.each([10, 105, 333, 1500])(
    'a Time of %i ms is exact to the frame',
    async time => {
      expect(await findEchoFrame({time})).toBe(
        Math.round((time * sampleRateHz) / 1000),
      );
    },
  );

  test.each([
    {sync: 1, beats: 1, bpm: 40},
    {sync: 2, beats: 3 / 4, bpm: 97},
    {sync: 3, beats: 1 / 2, bpm: 120},
    {sync: 4, beats: 1 / 3, bpm: 133},
    {sync: 5, beats: 1 / 4, bpm: 240},
  ])(
    'Sync $sync is exact to the frame at $bpm BPM',
    async ({sync, beats, bpm}) => {
      expect(await findEchoFrame({sync}, bpm)).toBe(
        countFrames((beats * 60) / bpm, sampleRateHz),
      );
    },
  );
});

test('each repeat is about half the last at a Feedback of 50', async () => {
  const {left} = await renderEchoes({time: 100, feedback: 50}, createImpulse());
  const [, first, second, third] = splitIntoWindows(left, 0.1).map(sum);
  expect([second / first, third / second]).toEqual([
    expect.closeTo(0.49),
    expect.closeTo(0.49),
  ]);
});

test('repeats alternate sides at full Ping-pong', async () => {
  const {left, right} = await renderEchoes(
    {time: 100, feedback: 80, pingPong: 100},
    createImpulse({seconds: 0.5}),
  );
  const listEchoes = side =>
    splitIntoWindows(side, 0.1).map(samples => measurePeak(samples) > 1e-4);
  expect(listEchoes(left)).toEqual([false, true, false, true, false]);
  expect(listEchoes(right)).toEqual([false, false, true, false, true]);
});

test('an echo is 3 dB down at Tone', async () => {
  expect(
    await measureSineGainDb(
      'delay',
      {tone: 2000, feedback: 0, mix: 100},
      {frequencyHz: 2000},
    ),
  ).toBeCloseTo(-3, 1);
});

describe('at full feedback', () => {
  // 200 Hz repeats in phase after 10 ms, which is the worst case.
  const params = {time: 10, feedback: 100, tone: 16000};
  const note = createSine({frequencyHz: 200, amplitude: 0.25, seconds: 5});

  test('a held note settles below the output limiter', async () => {
    const {left} = await renderEchoes(params, note);
    expect(measurePeak(sliceSeconds(left, 0.5))).toBeLessThan(0.8);
  });

  test('the echoes end', async () => {
    const {left} = await renderEchoes(
      params,
      concatSignals(note, createSilence({seconds: 5})),
    );
    expect(measureRmsDb(sliceSeconds(left, 9))).toBeLessThan(-70);
  });
});
