import fs from 'node:fs';
import path from 'node:path';
import uniqueId from 'lodash/uniqueId';
import {
  DEFAULT_SAMPLE_RATE_HZ,
  createOfflineCore,
} from '../../../dev/addon/offlineCore';
import {readWavFile, writeWavFile} from '../../../dev/samples/wavFile';
import {runExportJob, runFreezeJob} from '../../../src/services/audio/jobs';
import {pumpAudio} from '../../support/pumpAudio';
import {createSilence} from '../../support/signals';
import {createTemporaryDirectory} from '../../support/temporaryDirectories';
import {waitUntil} from '../../support/waitUntil';
import {createClip, createTrack} from './project';

const POLL_INTERVAL_MS = 2;

/** Starts the real core with a temporary directory. Call `close` afterwards. */
export const createRecorder = ({sampleRateHz} = {}) => {
  const core = createOfflineCore({sampleRateHz});
  const {audio, engine} = core;
  const directory = createTemporaryDirectory();
  const events = [];
  const pollEvents = () => events.push(...core.pollEvents());
  const pollTimer = setInterval(pollEvents, POLL_INTERVAL_MS);

  const createPath = () => path.join(directory, `${uniqueId()}.wav`);
  const pump = input => pumpAudio(core, input);
  const pumpSilence = seconds => pump(createSilence({seconds, sampleRateHz}));

  const getEvents = name => {
    pollEvents();
    return events.filter(event => event.name === name);
  };

  const waitForEvent = async name => {
    await waitUntil(() => getEvents(name).length > 0);
    return getEvents(name)[0];
  };

  /** Writes a mono signal, or one per channel, to a file and returns a clip of all of it. */
  const writeClip = (
    signal,
    {sampleRateHz: fileRateHz = DEFAULT_SAMPLE_RATE_HZ, ...fields} = {},
  ) => {
    const channels = [signal].flat();
    const filePath = createPath();
    writeWavFile(filePath, {channels, sampleRateHz: fileRateHz});
    return createClip({
      filePath,
      lengthSamples: channels[0].length,
      ...fields,
    });
  };

  return {
    ...core,
    directory,
    createPath,
    pump,
    pumpSilence,
    getEvents,
    waitForEvent,
    writeClip,

    createTake: fields => ({
      trackIndex: 0,
      channelIndex: 0,
      filePath: createPath(),
      ...fields,
    }),

    writeTrack: (signal, fields) =>
      createTrack({clips: [writeClip(signal)], ...fields}),

    playProject: async (project, seconds, startFrame = 0) => {
      await audio.setProject(project);
      await audio.play({startFrame});
      return pumpSilence(seconds);
    },

    /** Resolves to the `recordingStopped` event. */
    stopRecording: async () => {
      await audio.stopTransport();
      await pumpSilence(0.5);
      return waitForEvent('recordingStopped');
    },

    freezeTrack: async track => {
      const filePath = createPath();
      await runFreezeJob(audio, {
        filePath,
        sampleRateHz: DEFAULT_SAMPLE_RATE_HZ,
        track,
      });
      return {...track, frozenFilePath: filePath};
    },

    exportWav: async project => {
      const filePath = createPath();
      await runExportJob(audio, {filePath, format: 'wav', project});
      const [left, right] = readWavFile(filePath).channels;
      return {filePath, left, right};
    },

    close: () => {
      clearInterval(pollTimer);
      engine.dispose();
      fs.rmSync(directory, {recursive: true});
    },
  };
};

export const readTake = ({filePath}) => readWavFile(filePath).channels[0];
