import fs from 'node:fs';
import {readWavFile, writeWavFile} from '../../../dev/samples/wavFile';
import {CORE_COMMANDS} from '../../../src/services/audio';
import {createCodedError} from '../../../src/utils/errors';

const SHORT_FILE_FRAMES = 4800;
const SLOT_METER_VALUE_COUNT = 16;
const ROUTE_LOSS_NAMES = ['deviceRemoved', 'interrupted'];

/**
 * Stands in for the C++ engine: it keeps time, reports a fixed level and writes silence. A command
 * that only shapes sound is accepted and ignored.
 */
export const createStandInEngine = () => {
  const events = [];
  const codecJobs = new Map();
  let streamRateHz = null;
  let projectRateHz = 48000;
  let positionFrame = 0;
  let isRunning = false;
  let recording = null;
  let loopFilePath = null;

  const emit = (name, numbers, strings = []) =>
    events.push({name, numbers, strings});

  const writeSilence = (filePath, frameCount, sampleRateHz) =>
    writeWavFile(filePath, {
      channels: [new Float32Array(frameCount)],
      sampleRateHz,
    });

  const inspectFile = filePath => {
    if (!fs.existsSync(filePath)) {
      throw createCodedError('fileMissing', `Cannot open ${filePath}`);
    }
    const {channels, sampleRateHz} = readWavFile(filePath);
    return [channels[0].length, channels.length, sampleRateHz];
  };

  const startTransport = (startFrame, nextRecording = null) => {
    if (recording || !streamRateHz) {
      throw createCodedError(
        recording ? 'transportBusy' : 'streamUnavailable',
        'Cannot start the transport',
      );
    }
    positionFrame = startFrame;
    isRunning = true;
    recording = nextRecording;
  };

  const stopTransport = reason => {
    isRunning = false;
    if (!recording) {
      return;
    }
    const {inFrame, outFrame, takeNumbers, filePaths} = recording;
    const frameCount = Math.max(0, Math.min(positionFrame, outFrame) - inFrame);
    filePaths.forEach(filePath =>
      writeSilence(filePath, frameCount, projectRateHz),
    );
    const takes = filePaths.flatMap((_, index) => [
      takeNumbers[2 * index],
      frameCount,
    ]);
    emit('recordingStopped', [positionFrame, ...takes], [reason, ...filePaths]);
    recording = null;
  };

  const completeJob = ([jobId, sampleRateHz], [filePath]) => {
    writeSilence(filePath, SHORT_FILE_FRAMES, sampleRateHz);
    emit('jobFinished', [jobId, SHORT_FILE_FRAMES, 0]);
  };

  const openCodecJob = (numbers, strings) => {
    codecJobs.set(numbers[0], () => completeJob(numbers, strings));
  };

  // Each receives a command's numbers and strings, and may return the numbers of its reply.
  const handlers = {
    setProject: ([sampleRateHz]) => {
      projectRateHz = sampleRateHz;
    },
    play: ([startFrame]) => startTransport(startFrame),
    seek: ([frame]) => (isRunning ? startTransport(frame) : []),
    record: ([startFrame, ...takeList], filePaths) =>
      handlers.punch(
        [startFrame, startFrame, Infinity, Infinity, ...takeList],
        filePaths,
      ),
    punch: (
      [startFrame, inFrame, outFrame, endFrame, , ...takeNumbers],
      filePaths,
    ) =>
      startTransport(startFrame, {
        inFrame,
        outFrame,
        endFrame,
        takeNumbers,
        filePaths,
      }),
    stopTransport: () => {
      stopTransport('requested');
      return [positionFrame];
    },
    loopRecord: (_, [filePath]) => {
      loopFilePath = filePath;
    },
    stopLoopRecord: () => {
      if (loopFilePath) {
        writeSilence(loopFilePath, SHORT_FILE_FRAMES, projectRateHz);
        emit('loopPassEnded', [1], [loopFilePath, 'requested']);
        emit('loopLaneSaved', [], [loopFilePath, '']);
      }
      loopFilePath = null;
    },
    getTransportBacklog: () => [0, 0],
    inspectFile: (_, [filePath]) => inspectFile(filePath),
    getWaveform: ([, , bucketCount]) => Array(bucketCount).fill(0),
    getPeak: () => [0],
    getFrequencyResponse: ([, parameterCount, ...values]) =>
      values.slice(parameterCount).fill(0),
    freeze: completeJob,
    export: (numbers, strings) =>
      (strings[1] === 'm4a' ? openCodecJob : completeJob)(numbers, strings),
    importFile: openCodecJob,
    repairTake: ([jobId], [filePath]) => {
      emit('jobFinished', [jobId, inspectFile(filePath)[0], 0]);
    },
    finishJob: ([jobId]) => {
      codecJobs.get(jobId)?.();
      codecJobs.delete(jobId);
    },
    cancelJob: ([jobId]) => {
      if (codecJobs.delete(jobId)) {
        emit(
          'jobFinished',
          [jobId, 0, 0],
          ['cancelled', 'The job was cancelled'],
        );
      }
    },
  };

  return {
    startStream: sampleRateHz => {
      streamRateHz = sampleRateHz;
    },
    stopStream: () => {
      streamRateHz = null;
      stopTransport('streamStopped');
    },
    handleRouteLoss: reason => stopTransport(ROUTE_LOSS_NAMES[reason]),
    process: (input, inputChannelCount, stereoOutput) => {
      if (isRunning) {
        positionFrame += Math.round(
          ((stereoOutput.length / 2) * projectRateHz) / streamRateHz,
        );
      }
      if (positionFrame >= recording?.endFrame) {
        positionFrame = recording.endFrame;
        stopTransport('finished');
      }
    },
    sendCommand: (name, numbers, strings) => {
      try {
        if (!(name in CORE_COMMANDS)) {
          throw createCodedError('unknownCommand', `Unknown command "${name}"`);
        }
        return {
          name: 'ok',
          numbers: handlers[name]?.(numbers, strings) ?? [],
          strings: [],
        };
      } catch ({code, message}) {
        return {name: 'error', numbers: [], strings: [code, message]};
      }
    },
    pollEvents: () => {
      if (streamRateHz) {
        emit('level', [
          -18,
          -100,
          0,
          0,
          ...Array(SLOT_METER_VALUE_COUNT).fill(0),
        ]);
      }
      if (isRunning) {
        emit('playhead', [positionFrame]);
      }
      return events.splice(0);
    },
  };
};
