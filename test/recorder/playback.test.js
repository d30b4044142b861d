import fs from 'node:fs';
import {ROUTE_LOSS_REASONS} from '../../dev/addon';
import {concatSignals} from '../../dev/samples';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
  measureToneDb,
} from '../support/measurements';
import {
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {
  createBackingTrack,
  createProject,
  createTrack,
} from './support/project';
import {createRecorder} from './support/recorder';

// A cut in the test tone measures up to 0.5.
const MAX_CLICK = 0.003;

let recorder;
beforeEach(() => {
  recorder = createRecorder();
});
afterEach(() => recorder.close());

const playClips = (clips, seconds = 1) =>
  recorder.playProject(createProject([createTrack({clips})]), seconds);

describe('mixing', () => {
  test('a clip plays its part of the file at its position, with its gain', async () => {
    const noise = createNoise();
    const clip = recorder.writeClip(noise, {
      startSample: 1001,
      offsetSamples: 333,
      lengthSamples: 20000,
      gain: 2,
    });
    const expected = createSilence();
    expected.set(
      noise.subarray(333, 20333).map(sample => sample * 2),
      1001,
    );

    const {left, right} = await playClips([clip]);

    expect(measureMaxDifference(left, expected)).toBe(0);
    expect(measureMaxDifference(right, expected)).toBe(0);
  });

  test('overlapping clips with opposite fades make a linear crossfade', async () => {
    const createFadedClip = (level, direction) =>
      recorder.writeClip(createSilence().fill(level), {
        fades: [{direction, offsetSamples: 1000, lengthSamples: 480}],
      });

    const {left} = await playClips([
      createFadedClip(0.5, 'out'),
      createFadedClip(-0.5, 'in'),
    ]);

    expect([left[999], left[1480]]).toEqual([0.5, -0.5]);
    expect(left[1120]).toBeCloseTo(0.5 - 120.5 / 480, 6);
  });

  test.each([
    [{volume: 1.5}, [0.375, 0.375]],
    [{pan: -1}, [0.25, 0]],
    [{pan: 1}, [0, 0.25]],
    [{isMuted: true}, [0, 0]],
  ])('a track with %j scales 0.25 to %j', async (mix, expected) => {
    const track = recorder.writeTrack(createSilence().fill(0.25), mix);

    const {left, right} = await recorder.playProject(
      createProject([track]),
      0.1,
    );

    expect([left[0], right[0]]).toEqual(expected);
  });
});

describe('backing track', () => {
  const voice = createSine({frequencyHz: 1000, amplitude: 0.2});
  const bass = createSine({frequencyHz: 40, amplitude: 0.2});
  const guitar = createSine({frequencyHz: 2500, amplitude: 0.2});
  const right = voice.map((sample, frame) => sample + bass[frame]);
  const left = right.map((sample, frame) => sample + guitar[frame]);

  const playBackingTrack = (channels, fields) => {
    const {filePath} = recorder.writeClip(channels);
    const backingTrack = createBackingTrack({filePath, ...fields});
    return recorder.playProject(createProject([], {backingTrack}), 1);
  };

  test('plays in stereo', async () => {
    const output = await playBackingTrack([left, right]);

    expect(measureMaxDifference(output.left, left)).toBe(0);
    expect(measureMaxDifference(output.right, right)).toBe(0);
  });

  test('voice cancel sends exactly left minus right to both sides', async () => {
    const difference = left.map((sample, frame) => sample - right[frame]);

    const output = await playBackingTrack([left, right], {
      isVoiceCancelled: true,
    });

    expect(measureMaxDifference(output.left, difference)).toBe(0);
    expect(measureMaxDifference(output.right, difference)).toBe(0);
  });

  test('keeping the bass restores the centered bass and not the voice', async () => {
    const output = await playBackingTrack([left, right], {
      isVoiceCancelled: true,
      keepsBass: true,
    });

    const getChangeDb = frequencyHz =>
      measureToneDb(output.left, frequencyHz) -
      measureToneDb(left, frequencyHz);
    expect(getChangeDb(40)).toBeCloseTo(0, 0);
    expect(getChangeDb(1000)).toBeLessThan(-60);
  });

  test('a mono file ignores voice cancel', async () => {
    const output = await playBackingTrack([voice], {isVoiceCancelled: true});

    expect(measureMaxDifference(output.right, voice)).toBe(0);
  });
});

describe('transport', () => {
  const noise = createNoise({seconds: 2});
  const playNoise = (seconds, startFrame) =>
    recorder.playProject(
      createProject([recorder.writeTrack(noise)]),
      seconds,
      startFrame,
    );

  test('the playhead follows the frames that were played', async () => {
    await playNoise(0.5, 1000);

    expect(recorder.getEvents('playhead').at(-1).positionFrame).toBe(25000);
    expect(await recorder.audio.stopTransport()).toEqual({
      positionFrame: 25000,
    });
  });

  test('playback stops by itself after the last frame', async () => {
    const {left} = await playNoise(2.1);

    expect(measureMaxDifference(sliceSeconds(left, 0, 2), noise)).toBe(0);
    expect(recorder.getEvents('playbackStopped')).toMatchObject([
      {reason: 'finished'},
    ]);
  });

  test('a seek continues from the new position', async () => {
    await playNoise(0.2);
    await recorder.audio.seek({positionFrame: 72000});

    const {left} = await recorder.pumpSilence(0.5);

    expect(
      measureMaxDifference(sliceSeconds(left, 0.02), sliceSeconds(noise, 1.52)),
    ).toBe(0);
  });

  test('every pass of a loop has the length of the region', async () => {
    await recorder.audio.setLoopRegion({
      region: {startFrame: 5000, endFrame: 15001},
    });

    const {left} = await playNoise(3);

    const tenthPass = left.subarray(6000 + 100010, 15001 + 100010);
    expect(measureMaxDifference(tenthPass, noise.subarray(6000, 15001))).toBe(
      0,
    );
    expect(recorder.getEvents('playhead').at(-1).positionFrame).toBe(
      5000 + ((144000 - 5000) % 10001),
    );
  });

  test('playback keeps its position through an underrun', async () => {
    await recorder.audio.setLoopRegion({
      region: {startFrame: 0, endFrame: 96000},
    });
    await playNoise(1);
    recorder.process(createSilence({seconds: 3}));
    // Each paced step recovers a third of the playback buffer, so this catches up.
    await recorder.pumpSilence(8);

    const {left} = await recorder.pumpSilence(1);

    expect(
      measureMaxDifference(
        sliceSeconds(left, 0.5),
        sliceSeconds(noise, 0.5, 1),
      ),
    ).toBe(0);
  });

  test('playback continues on a reopened stream', async () => {
    await playNoise(1);
    recorder.engine.stopStream();
    recorder.engine.startStream(48000);

    const {left} = await recorder.pumpSilence(1);

    expect(
      measureMaxDifference(sliceSeconds(left, 0.02), sliceSeconds(noise, 1.02)),
    ).toBe(0);
  });

  test('losing the route stops playback', async () => {
    await playNoise(0.5);

    recorder.engine.handleRouteLoss(ROUTE_LOSS_REASONS.deviceRemoved);

    expect(recorder.getEvents('playbackStopped')).toMatchObject([
      {reason: 'deviceRemoved', positionFrame: 24000},
    ]);
  });

  test('play is refused without a stream', async () => {
    recorder.engine.stopStream();

    await expect(recorder.audio.play({startFrame: 0})).rejects.toMatchObject({
      code: 'streamUnavailable',
    });
  });
});

describe('changes during playback', () => {
  const setTrack = track => recorder.audio.setProject(createProject([track]));
  let output;

  const captureOutput = async seconds => {
    output = concatSignals(output, (await recorder.pumpSilence(seconds)).left);
  };

  test.each([
    [
      'three seeks within one fade',
      async () => {
        for (const positionFrame of [1000, 2000, 3000]) {
          await recorder.audio.seek({positionFrame});
          await captureOutput(0.003);
        }
      },
      0.25,
    ],
    ['a stop', () => recorder.audio.stopTransport(), 0],
    ['a seek', () => recorder.audio.seek({positionFrame: 1234}), 0.25],
    [
      'a loop',
      () =>
        recorder.audio.setLoopRegion({
          region: {startFrame: 55, endFrame: 4100},
        }),
      0.25,
    ],
    [
      'a volume change',
      () =>
        recorder.audio.setTrackMix({
          trackIndex: 0,
          volume: 0.4,
          pan: 0,
          isMuted: false,
        }),
      0.1,
    ],
    [
      'a clip edit',
      track =>
        setTrack({
          ...track,
          clips: [{...track.clips[0], startSample: 109, gain: 0.8}],
        }),
      0.2,
    ],
    ['deleting every clip', track => setTrack({...track, clips: []}), 0],
    ['deleting the track', () => recorder.audio.setProject(createProject()), 0],
    [
      'a freeze',
      async track => setTrack(await recorder.freezeTrack(track)),
      0.25,
    ],
  ])('%s applies without a click', async (_, applyChange, expectedPeak) => {
    const track = recorder.writeTrack(createSine({seconds: 2}));
    output = (await recorder.playProject(createProject([track]), 0.301)).left;

    await applyChange(track);
    await captureOutput(0.7);

    expect(measureMaxSecondDifference(output)).toBeLessThan(MAX_CLICK);
    expect(measurePeak(sliceSeconds(output, 0.61))).toBeCloseTo(
      expectedPeak,
      3,
    );
  });
});

describe('unusable files', () => {
  test.each([
    ['fileMissing', filePath => fs.rmSync(filePath)],
    ['fileDamaged', filePath => fs.writeFileSync(filePath, 'not audio')],
    ['fileDamaged', filePath => fs.truncateSync(filePath, 44)],
    [
      'sampleRateMismatch',
      filePath =>
        fs.renameSync(
          recorder.writeClip(createSine(), {sampleRateHz: 44100}).filePath,
          filePath,
        ),
    ],
  ])(
    'a clip with %s is silent and is reported once',
    async (code, damageFile) => {
      const noise = createNoise();
      const damagedClip = recorder.writeClip(createSine());
      damageFile(damagedClip.filePath);

      const {left} = await playClips([damagedClip, recorder.writeClip(noise)]);

      expect(measureMaxDifference(left, noise)).toBe(0);
      expect(recorder.getEvents('fileUnavailable')).toMatchObject([
        {code, filePath: damagedClip.filePath},
      ]);
    },
  );
});
