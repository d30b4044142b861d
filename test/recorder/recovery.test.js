import {spawn} from 'node:child_process';
import {on, once} from 'node:events';
import fs from 'node:fs';
import {runRepairJob} from '../../src/services/audio/jobs';
import {measureMaxDifference, measurePeak} from '../support/measurements';
import {countFrames, createNoise} from '../support/signals';
import {createClip} from './support/project';
import {createRecorder, readTake} from './support/recorder';

const TAKE_SEC = 5;

const noise = createNoise({seconds: TAKE_SEC});

let recorder;
let filePath;
beforeEach(() => {
  recorder = createRecorder();
  filePath = recorder.createPath();
});
afterEach(() => recorder.close());

/** Records in a child process, kills it at the message called `messageName`, and returns that. */
const recordUntilMessage = async (messageName, {shellPrefix = ''} = {}) => {
  const nodeArguments = [
    '-r',
    'sucrase/register/js',
    require.resolve('./support/recordingProcess'),
    filePath,
    TAKE_SEC,
  ];
  const child = spawn(
    'sh',
    ['-c', `${shellPrefix} exec "$0" "$@"`, process.execPath, ...nodeArguments],
    {
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    },
  );
  child.stderr.pipe(process.stderr);
  for await (const [message] of on(child, 'message', {close: ['exit']})) {
    if (message.name === messageName) {
      child.kill('SIGKILL');
      await once(child, 'exit');
      return message;
    }
  }
  throw new Error(`The recording process exited before ${messageName}.`);
};

test('a take survives a kill, less than 1 s short', async () => {
  await recordUntilMessage('inputProcessed');

  const {frameCount} = await runRepairJob(recorder.audio, {filePath});

  expect(frameCount).toBeGreaterThan(countFrames(TAKE_SEC - 1));
  expect(
    measureMaxDifference(readTake({filePath}), noise.subarray(0, frameCount)),
  ).toBe(0);
});

test('a write that runs out of space stops the recording and keeps the take', async () => {
  const {reason, takes} = await recordUntilMessage('recordingStopped', {
    shellPrefix: 'ulimit -f 500;',
  });

  expect(reason).toBe('diskFull');
  expect(takes[0].frameCount).toBeGreaterThan(countFrames(1));
  expect(
    measureMaxDifference(
      readTake({filePath}),
      noise.subarray(0, takes[0].frameCount),
    ),
  ).toBe(0);
});

test('repair fits the header to a file that lost its end, and stores correct peaks', async () => {
  fs.renameSync(recorder.writeClip(noise).filePath, filePath);
  fs.truncateSync(filePath, 44 + 4 * 50000 + 3);

  await runRepairJob(recorder.audio, {filePath});

  const expected = noise.subarray(0, 50000);
  const clips = [createClip({filePath, lengthSamples: 50000})];
  expect(measureMaxDifference(readTake({filePath}), expected)).toBe(0);
  expect(
    await recorder.audio.getPeak({clips, startFrame: 0, endFrame: 50000}),
  ).toBe(measurePeak(expected));
});

test('repair leaves a complete take byte for byte', async () => {
  await recorder.audio.record({
    startFrame: 0,
    takes: [recorder.createTake({filePath})],
  });
  await recorder.pump(createNoise());
  await recorder.stopRecording();
  const bytes = fs.readFileSync(filePath);

  await runRepairJob(recorder.audio, {filePath});

  expect(fs.readFileSync(filePath).equals(bytes)).toBe(true);
});

test('repair reports a damaged file and does not remove it', async () => {
  fs.writeFileSync(filePath, 'RIFF');

  await expect(runRepairJob(recorder.audio, {filePath})).rejects.toMatchObject({
    code: 'fileDamaged',
  });

  expect(fs.existsSync(filePath)).toBe(true);
});
