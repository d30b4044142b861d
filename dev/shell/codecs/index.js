import path from 'node:path';
import {Worker} from 'node:worker_threads';
import once from 'lodash/once';
import {createCodedError} from '../../../src/utils/errors';
import {readExportChunk, writeImportChunk} from './jobChunks';

const waitForLoad = worker =>
  new Promise(resolve => worker.once('message', resolve).once('exit', resolve));

/** The shell's file functions. Each call runs in its own worker thread, off the audio path. */
export const createCodecs = (engine, musicDirectory) => {
  const loadPromisesByWorker = new Map();

  const runTask = (taskName, args, handleRequest) =>
    new Promise((resolve, reject) => {
      const worker = new Worker(path.join(__dirname, 'worker.js'), {
        execArgv: ['-r', require.resolve('sucrase/register/js')],
        workerData: {taskName, args},
      });
      loadPromisesByWorker.set(worker, waitForLoad(worker));
      worker.on('exit', () => loadPromisesByWorker.delete(worker));
      worker.on('error', reject);
      worker.on('message', async ({type, value}) => {
        if (type === 'loaded') {
          return;
        }
        if (type === 'request') {
          handleRequest(value).then(
            response => worker.postMessage(response),
            reject,
          );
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
      runTask('decodeFile', {uri}, chunk =>
        writeImportChunk(engine, jobId, chunk),
      ),
    encodeM4a: (jobId, filePath, sampleRateHz) =>
      runTask('encodeM4a', {filePath, sampleRateHz}, () =>
        readExportChunk(engine, jobId),
      ).catch(error => {
        throw createCodedError('encodeFailed', error.message);
      }),
  };

  // Node aborts the whole process if a worker is terminated while it requires an ES module.
  const close = () =>
    Promise.all(
      [...loadPromisesByWorker].map(([worker, loadPromise]) =>
        loadPromise.then(() => worker.terminate()),
      ),
    );

  return {functions, close};
};
