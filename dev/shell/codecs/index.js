import path from 'node:path';
import {Worker} from 'node:worker_threads';
import once from 'lodash/once';
import {createCodedError} from '../../../src/utils/errors';

/** The shell's file functions. Each call runs in its own worker thread, off the audio path. */
export const createCodecs = (engine, musicDirectory) => {
  const workers = new Set();

  const runTask = (taskName, args, handleRequest) =>
    new Promise((resolve, reject) => {
      const worker = new Worker(path.join(__dirname, 'worker.js'), {
        execArgv: ['-r', require.resolve('sucrase/register/js')],
        workerData: {taskName, args},
      });
      workers.add(worker);
      worker.on('exit', () => workers.delete(worker));
      worker.on('error', reject);
      worker.on('message', async ({type, value}) => {
        if (type === 'request') {
          worker.postMessage(handleRequest(value));
          return;
        }
        await worker.terminate();
        if (type === 'result') {
          resolve(value);
        } else {
          reject(createCodedError(value.code, value.message));
        }
      });
    });

  const functions = {
    browseSongs: once(() =>
      runTask('writeMusicLibrary', {directory: musicDirectory}),
    ),
    probeFile: uri => runTask('probeFile', {uri}),
    decodeFile: (jobId, uri) =>
      runTask('decodeFile', {uri}, ({samples, channelCount, sampleRateHz}) =>
        engine.writeImportFrames(jobId, samples, channelCount, sampleRateHz),
      ),
    encodeM4a: (jobId, filePath, sampleRateHz) =>
      runTask('encodeM4a', {filePath, sampleRateHz}, maxFrameCount => {
        const samples = new Float32Array(maxFrameCount * 2);
        const frameCount = engine.readExportFrames(jobId, samples);
        return frameCount < 0 ? null : samples.subarray(0, frameCount * 2);
      }),
  };

  const close = () =>
    Promise.all([...workers].map(worker => worker.terminate()));

  return {functions, close};
};
