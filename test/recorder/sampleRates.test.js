import {measureMaxDifference, measurePeak} from '../support/measurements';
import {countFrames, createImpulse, createSine} from '../support/signals';
import {createProject, createTrack} from './support/project';
import {createRecorder, readTake} from './support/recorder';

// 86 dB below the test tone. It bounds errors of pitch, level and timing, and aliases, all at once.
const MAX_ERROR = 0.25 / 20000;
const ROUND_TRIP_MS = 40;

const trimEdges = samples => samples.subarray(100, -100);

describe.each([
  [44100, 48000],
  [48000, 44100],
  [48000, 48000],
])('a %i Hz project on a %i Hz device', (projectRateHz, deviceRateHz) => {
  let recorder;
  beforeEach(() => {
    recorder = createRecorder({sampleRateHz: deviceRateHz});
  });
  afterEach(() => recorder.close());

  const projectTone = createSine({
    frequencyHz: 15001,
    sampleRateHz: projectRateHz,
  });
  const deviceTone = createSine({
    frequencyHz: 15001,
    sampleRateHz: deviceRateHz,
  });

  const createProjectOf = (signal, startSample = 0) =>
    createProject(
      [
        createTrack({
          clips: [
            recorder.writeClip(signal, {
              sampleRateHz: projectRateHz,
              startSample,
            }),
          ],
        }),
      ],
      {sampleRateHz: projectRateHz},
    );

  test('plays a tone unchanged', async () => {
    const {left} = await recorder.playProject(createProjectOf(projectTone), 1);

    expect(
      measureMaxDifference(trimEdges(left), trimEdges(deviceTone)),
    ).toBeLessThan(MAX_ERROR);
  });

  test('records a tone unchanged', async () => {
    const take = recorder.createTake();
    await recorder.audio.setProject(
      createProject([], {sampleRateHz: projectRateHz}),
    );
    await recorder.audio.record({startFrame: 0, takes: [take]});
    await recorder.pump(deviceTone);
    await recorder.stopRecording();

    expect(
      measureMaxDifference(trimEdges(readTake(take)), trimEdges(projectTone)),
    ).toBeLessThan(MAX_ERROR);
  });

  test('a looped-back click lands on its own frame in a punch of exact length', async () => {
    const take = recorder.createTake({trackIndex: 1});
    await recorder.audio.setProject(createProjectOf(createImpulse(), 30000));
    await recorder.audio.setRecordingOffset({offsetMs: ROUND_TRIP_MS});
    await recorder.audio.punch({
      startFrame: 777,
      inFrame: 20001,
      outFrame: 40000,
      endFrame: 40000,
      takes: [take],
    });

    let signal = new Float32Array(
      countFrames(ROUND_TRIP_MS / 1000, deviceRateHz),
    );
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += ROUND_TRIP_MS) {
      signal = (await recorder.pump(signal)).left;
    }
    await recorder.waitForEvent('recordingStopped');

    const samples = readTake(take);
    expect(samples).toHaveLength(19999);
    expect(20001 + samples.indexOf(measurePeak(samples))).toBe(30000);
  });
});
