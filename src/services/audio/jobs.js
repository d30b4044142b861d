import {createCodedError} from '../../utils/errors';

/*
 * The core's jobs as promises. Each takes the fields of its command in messages/recorder.js, without
 * `jobId`, plus an optional `onProgress(fraction)` and an optional AbortSignal `signal`. It resolves
 * to {frameCount, isStereo}, or rejects with the code of the core's or the codec's error ('cancelled'
 * after an abort) once the partial file is gone. An abort that comes too late leaves the job's result.
 */

let nextJobId = 1;

const runCodec = async (audio, jobId, startCodec) => {
  try {
    await startCodec(jobId);
    await audio.finishJob({jobId});
    return null;
  } catch (error) {
    await audio.cancelJob({jobId});
    return error;
  }
};

const runJob = async (audio, commandName, options, startCodec) => {
  const {onProgress, signal, ...fields} = options;
  const jobId = nextJobId++;
  const subscriptions = [];
  const subscribe = (eventName, listener) =>
    subscriptions.push(
      audio.on(eventName, event => event.jobId === jobId && listener(event)),
    );
  const cancelJob = () => audio.cancelJob({jobId});

  subscribe('jobProgress', ({fraction}) => onProgress?.(fraction));
  const finished = new Promise(resolve => subscribe('jobFinished', resolve));
  try {
    await audio[commandName]({...fields, jobId});
    signal?.addEventListener('abort', cancelJob);
    let codecError = null;
    if (signal?.aborted) {
      await cancelJob();
    } else if (startCodec) {
      codecError = await runCodec(audio, jobId, startCodec);
    }
    const {error, frameCount, isStereo} = await finished;
    if (!error) {
      return {frameCount, isStereo};
    }
    const isCodecFailure =
      codecError && error.code === 'cancelled' && !signal?.aborted;
    throw isCodecFailure
      ? codecError
      : createCodedError(error.code, error.detail);
  } finally {
    signal?.removeEventListener('abort', cancelJob);
    subscriptions.forEach(unsubscribe => unsubscribe());
  }
};

/** Options: {filePath, sampleRateHz, track}. */
export const runFreezeJob = (audio, options) =>
  runJob(audio, 'freeze', options);

/** Options: {filePath}. */
export const runRepairJob = (audio, options) =>
  runJob(audio, 'repairTake', options);

/** Options: {uri, filePath, sampleRateHz}. Probes and decodes `uri` with the shell. */
export const runImportJob = async (audio, {uri, ...options}) => {
  const {durationSec} = await audio.probeFile(uri);
  return runJob(audio, 'importFile', {...options, durationSec}, jobId =>
    audio.decodeFile(jobId, uri),
  );
};

/** Options: {filePath, format, project}. */
export const runExportJob = (audio, options) => {
  const {filePath, format, project} = options;
  const encodeM4a = jobId =>
    audio.encodeM4a(jobId, filePath, project.sampleRateHz);
  return runJob(audio, 'export', options, format === 'm4a' ? encodeM4a : null);
};
