import {writeFile} from 'node:fs/promises';
// A native ES module: `require` would load a second copy of mediabunny, without the AAC encoder.
import {registerAacEncoder} from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const BITS_PER_SECOND = 256000;

registerAacEncoder();

/**
 * Encodes the interleaved stereo from `readFrames()` until that returns no samples.
 * If it returns null, the job has failed or been cancelled and no file is written.
 */
export const encodeM4a = async ({filePath, sampleRateHz}, readFrames) => {
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: BITS_PER_SECOND,
  });
  output.addAudioTrack(source);
  await output.start();

  let frameCount = 0;
  let data = await readFrames();
  while (data?.length > 0) {
    const sample = new AudioSample({
      data,
      format: 'f32',
      numberOfChannels: 2,
      sampleRate: sampleRateHz,
      timestamp: frameCount / sampleRateHz,
    });
    frameCount += sample.numberOfFrames;
    await source.add(sample);
    sample.close();
    data = await readFrames();
  }

  if (data === null) {
    return;
  }
  await output.finalize();
  await writeFile(filePath, new Uint8Array(output.target.buffer));
};
