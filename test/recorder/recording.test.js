import fs from 'node:fs';
import range from 'lodash/range';
import {ROUTE_LOSS_REASONS} from '../../dev/addon';
import {createEngineChain} from '../../dev/addon/offlineCore';
import {concatSignals} from '../../dev/samples';
import {measureMaxDifference, measurePeak} from '../support/measurements';
import {renderChain} from '../support/renderChain';
import {
  createNoise,
  createSilence,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {createProject, createTrack} from './support/project';
import {createRecorder, readTake} from './support/recorder';

const REVERB = [{effectType: 'reverb'}];

let recorder;
let take;
beforeEach(() => {
  recorder = createRecorder();
  take = recorder.createTake();
});
afterEach(() => recorder.close());

const startRecording = (takes = [take]) =>
  recorder.audio.record({startFrame: 0, takes});

const armTrack = (slots, channelIndex = 0) =>
  recorder.audio.arm({
    tracks: [{trackIndex: 3, channelIndex, chain: createEngineChain(slots)}],
  });

describe('takes', () => {
  test('each take holds exactly its own input channel', async () => {
    const channels = [createNoise({seed: 1}), createNoise({seed: 2})];
    const secondTake = recorder.createTake({trackIndex: 5, channelIndex: 1});
    await startRecording([take, secondTake]);
    await recorder.pump(channels);

    expect(await recorder.stopRecording()).toMatchObject({
      reason: 'requested',
      positionFrame: 48000,
      takes: [
        {trackIndex: 0, filePath: take.filePath, frameCount: 48000},
        {trackIndex: 5, filePath: secondTake.filePath, frameCount: 48000},
      ],
    });
    expect(measureMaxDifference(readTake(take), channels[0])).toBe(0);
    expect(measureMaxDifference(readTake(secondTake), channels[1])).toBe(0);
  });

  test('a take longer than the ring buffer is complete, and dry under a monitored chain', async () => {
    const noise = createNoise({seconds: 12});
    await armTrack(REVERB);
    await recorder.audio.setMonitor({isEnabled: true});
    await startRecording();
    await recorder.pump(noise);
    await recorder.stopRecording();

    expect(measureMaxDifference(readTake(take), noise)).toBe(0);
  });

  test('the recording offset moves a take earlier and does not cut its end', async () => {
    const noise = createNoise();
    const delayedInput = concatSignals(createSilence({seconds: 0.2}), noise);
    await recorder.audio.setRecordingOffset({offsetMs: 200});
    await startRecording();
    await recorder.pump(sliceSeconds(delayedInput, 0, 1));
    await recorder.audio.stopTransport();
    await recorder.pump(sliceSeconds(delayedInput, 1));
    await recorder.waitForEvent('recordingStopped');

    expect(measureMaxDifference(readTake(take), noise)).toBe(0);
  });

  test('a stop before the first block leaves an empty take', async () => {
    await startRecording();

    expect(await recorder.stopRecording()).toMatchObject({
      reason: 'requested',
      takes: [{frameCount: 0}],
    });
  });

  test('an existing file is never overwritten, and no other take is created', async () => {
    const secondTake = recorder.createTake({trackIndex: 1});
    fs.writeFileSync(secondTake.filePath, 'an earlier take');

    await expect(startRecording([take, secondTake])).rejects.toMatchObject({
      code: 'writeFailed',
    });

    expect(fs.readFileSync(secondTake.filePath, 'utf8')).toBe(
      'an earlier take',
    );
    expect(fs.existsSync(take.filePath)).toBe(false);
  });

  test('a seek is refused during a recording', async () => {
    await startRecording();

    await expect(recorder.audio.seek({positionFrame: 0})).rejects.toMatchObject(
      {code: 'transportBusy'},
    );
  });
});

describe('unrequested stops', () => {
  test.each([
    [
      'deviceRemoved',
      engine => engine.handleRouteLoss(ROUTE_LOSS_REASONS.deviceRemoved),
    ],
    [
      'interrupted',
      engine => engine.handleRouteLoss(ROUTE_LOSS_REASONS.interrupted),
    ],
    ['streamStopped', engine => engine.stopStream()],
  ])('%s keeps every frame so far', async (reason, interrupt) => {
    const noise = createNoise();
    await startRecording();
    await recorder.pump(noise);

    interrupt(recorder.engine);

    expect(await recorder.waitForEvent('recordingStopped')).toMatchObject({
      reason,
    });
    expect(measureMaxDifference(readTake(take), noise)).toBe(0);
  });

  test('input that outruns the writer ends the takes with what was buffered', async () => {
    // Eight takes that need resampling make the writer slower than an unpaced audio thread.
    await recorder.audio.setProject(createProject([], {sampleRateHz: 44100}));
    await startRecording(
      range(8).map(trackIndex => recorder.createTake({trackIndex})),
    );
    await recorder.pumpSilence(0.1);
    const noise = createNoise({seconds: 60});
    while (recorder.getEvents('recordingStopped').length === 0) {
      recorder.process(noise);
    }

    const {reason, takes} = await recorder.waitForEvent('recordingStopped');

    expect(reason).toBe('overrun');
    expect(readTake(takes[7]).length).toBeGreaterThanOrEqual(441000);
  });
});

describe('punch', () => {
  const oldAudio = createNoise({seconds: 4, seed: 1});
  const input = createNoise({seconds: 3, seed: 2});

  const startPunch = async () => {
    await recorder.audio.setProject(
      createProject([createTrack({clips: [recorder.writeClip(oldAudio)]})]),
    );
    await recorder.audio.punch({
      startFrame: 0,
      inFrame: 48000,
      outFrame: 96000,
      endFrame: 144000,
      takes: [take],
    });
  };

  test('records only between the markers and stops after the post-roll', async () => {
    await startPunch();
    await recorder.pump(input);

    expect(await recorder.waitForEvent('recordingStopped')).toMatchObject({
      reason: 'finished',
      positionFrame: 144000,
    });
    expect(
      measureMaxDifference(readTake(take), sliceSeconds(input, 1, 2)),
    ).toBe(0);
  });

  test('plays the old audio outside the markers and not between them', async () => {
    await startPunch();

    const {left} = await recorder.pump(input);

    expect(
      measureMaxDifference(
        sliceSeconds(left, 0, 1),
        sliceSeconds(oldAudio, 0, 1),
      ),
    ).toBe(0);
    expect(measurePeak(sliceSeconds(left, 1.01, 1.99))).toBe(0);
    expect(
      measureMaxDifference(sliceSeconds(left, 2), sliceSeconds(oldAudio, 2, 3)),
    ).toBe(0);
  });

  test('a stop during the pre-roll leaves an empty take', async () => {
    await startPunch();
    await recorder.pumpSilence(0.5);

    expect(await recorder.stopRecording()).toMatchObject({
      takes: [{frameCount: 0}],
    });
  });
});

describe('armed tracks', () => {
  const channels = [
    createNoise({amplitude: 0.5}),
    createSine({amplitude: 0.1}),
  ];

  test('the monitor plays the track’s channel through the track’s chain', async () => {
    await armTrack(REVERB, 1);
    await recorder.audio.setMonitor({isEnabled: true});

    const {left} = await recorder.pump(channels);

    expect(
      measureMaxDifference(left, (await renderChain(channels[1], REVERB)).left),
    ).toBe(0);
  });

  test('with the monitor off they are metered and silent', async () => {
    await armTrack(REVERB, 1);

    const {left} = await recorder.pump(channels);

    expect(measurePeak(left)).toBe(0);
    expect(recorder.getEvents('armedLevels').at(-1).levels).toEqual([
      {trackIndex: 3, peakDb: expect.closeTo(-20, 1)},
    ]);
  });

  test('disarming returns the monitor to the live chain', async () => {
    await armTrack(REVERB, 1);
    await recorder.audio.setMonitor({isEnabled: true});
    await recorder.pump(channels);
    await recorder.audio.arm({tracks: []});

    const {left} = await recorder.pump(channels);

    expect(
      measureMaxDifference(
        sliceSeconds(left, 0.01),
        sliceSeconds(channels[0], 0.01),
      ),
    ).toBe(0);
  });
});
