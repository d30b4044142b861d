import {setImmediate} from 'node:timers/promises';

// The core renders and writes job audio on the thread that also serves the live stream. It gets a
// short slice at a time, so that a waiting live block runs in between.
const SLICE_FRAMES = 512;
const EXPORT_CHUNK_FRAMES = 64 * SLICE_FRAMES;

/** Returns false once the core declines the job. */
export const writeImportChunk = async (
  engine,
  jobId,
  {samples, channelCount, sampleRateHz},
) => {
  const sliceLength = SLICE_FRAMES * channelCount;
  for (let start = 0; start < samples.length; start += sliceLength) {
    const slice = samples.subarray(start, start + sliceLength);
    if (!engine.writeImportFrames(jobId, slice, channelCount, sampleRateHz)) {
      return false;
    }
    await setImmediate();
  }
  return true;
};

/** Returns interleaved stereo, which is empty at the end, or null once the core declines the job. */
export const readExportChunk = async (engine, jobId) => {
  const samples = new Float32Array(EXPORT_CHUNK_FRAMES * 2);
  let length = 0;
  let frameCount;
  do {
    frameCount = engine.readExportFrames(
      jobId,
      samples.subarray(length, length + SLICE_FRAMES * 2),
    );
    length += frameCount * 2;
    await setImmediate();
  } while (frameCount > 0 && length < samples.length);
  return frameCount < 0 ? null : samples.subarray(0, length);
};
