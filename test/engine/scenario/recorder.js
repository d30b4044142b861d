import {createEngineChain} from '../../../dev/addon/offlineCore';
import {MICS, createCoveringChains} from '../../support/chains';
import {
  loseRoute,
  processFrames,
  readExportFrames,
  sendCommand,
  startStream,
  waitForEvent,
  writeImportFrames,
} from './steps';

const sampleRateHz = 48000;
const TRACK_INDICES = [0, 1];

const chains = createCoveringChains('default').map(slots =>
  createEngineChain(slots, {mic: MICS[0]}),
);

const createTakes = name =>
  TRACK_INDICES.map(index => ({
    trackIndex: index,
    channelIndex: index,
    filePath: `${name}${index}.wav`,
  }));

const armTracks = firstChainIndex =>
  sendCommand('arm', {
    tracks: TRACK_INDICES.map(index => ({
      trackIndex: index,
      channelIndex: index,
      chain: chains[firstChainIndex + index],
    })),
  });

const tracks = createTakes('take').map(({trackIndex, filePath}) => ({
  index: trackIndex,
  volume: 0.8,
  pan: 0,
  isMuted: false,
  frozenFilePath: null,
  chain: chains[trackIndex],
  clips: [
    {
      filePath,
      startSample: 100,
      lengthSamples: 20000,
      offsetSamples: 50,
      gain: 1,
      fades: [{direction: 'in', offsetSamples: 50, lengthSamples: 480}],
    },
  ],
}));

const project = {
  sampleRateHz,
  tracks,
  backingTrack: {
    filePath: 'song.wav',
    volume: 1,
    isVoiceCancelled: true,
    keepsBass: true,
  },
};

const clipRange = {clips: tracks[0].clips, startFrame: 0, endFrame: 30000};

const recordTakes = [
  armTracks(0),
  sendCommand('record', {startFrame: 0, takes: createTakes('take')}),
  processFrames(15000),
  armTracks(1),
  sendCommand('getTransportBacklog'),
  processFrames(15000),
  sendCommand('stopTransport'),
  waitForEvent('recordingStopped'),
  sendCommand('inspectFile', {filePath: 'take0.wav'}),
  sendCommand('getWaveform', {...clipRange, bucketCount: 100}),
  sendCommand('getPeak', clipRange),
];

const runJobs = [
  [
    sendCommand('importFile', {
      jobId: 1,
      filePath: 'song.wav',
      sampleRateHz,
      durationSec: 1,
    }),
    writeImportFrames(1),
    sendCommand('finishJob', {jobId: 1}),
  ],
  sendCommand('repairTake', {jobId: 2, filePath: 'take1.wav'}),
  sendCommand('freeze', {
    jobId: 3,
    filePath: 'frozen.wav',
    sampleRateHz,
    track: tracks[1],
  }),
  sendCommand('export', {
    jobId: 4,
    filePath: 'mix.wav',
    format: 'wav',
    project,
  }),
  [
    sendCommand('export', {
      jobId: 5,
      filePath: 'mix.m4a',
      format: 'm4a',
      project,
    }),
    readExportFrames(5),
    sendCommand('finishJob', {jobId: 5}),
  ],
  [
    sendCommand('export', {
      jobId: 6,
      filePath: 'cancelled.wav',
      format: 'wav',
      project,
    }),
    sendCommand('cancelJob', {jobId: 6}),
  ],
].map(steps => [steps, waitForEvent('jobFinished')]);

const editDuringPlayback = [
  sendCommand('setProject', project),
  sendCommand('setLoopRegion', {region: {startFrame: 1000, endFrame: 9000}}),
  sendCommand('play', {startFrame: 0}),
  sendCommand('setTrackMix', {
    trackIndex: 0,
    volume: 1.5,
    pan: -1,
    isMuted: false,
  }),
  sendCommand('setBackingVolume', {volume: 0.3}),
  sendCommand('setProject', {
    ...project,
    tracks: [tracks[0], {...tracks[1], frozenFilePath: 'frozen.wav'}],
  }),
  sendCommand('arm', {tracks: []}),
  sendCommand('seek', {positionFrame: 5000}),
  sendCommand('stopTransport'),
].map(step => [step, processFrames(8000)]);

const stopRecordingEveryWay = [
  sendCommand('punch', {
    startFrame: 0,
    inFrame: 4000,
    outFrame: 8000,
    endFrame: 10000,
    takes: createTakes('punch'),
  }),
  [
    sendCommand('record', {startFrame: 0, takes: createTakes('unplugged')}),
    processFrames(8000),
    loseRoute(),
  ],
  [
    sendCommand('record', {startFrame: 0, takes: createTakes('restarted')}),
    processFrames(8000),
    startStream(sampleRateHz),
  ],
].map(steps => [steps, waitForEvent('recordingStopped')]);

export const recorderScenario = [
  startStream(44100),
  sendCommand('setMonitor', {isEnabled: true}),
  sendCommand('setRecordingOffset', {offsetMs: 12}),
  sendCommand('setProject', {sampleRateHz, tracks: [], backingTrack: null}),
  recordTakes,
  runJobs,
  editDuringPlayback,
  stopRecordingEveryWay,
  // The engine is destroyed with a recording and a job under way.
  sendCommand('record', {startFrame: 0, takes: createTakes('last')}),
  processFrames(2000),
  sendCommand('export', {
    jobId: 7,
    filePath: 'last.wav',
    format: 'wav',
    project,
  }),
];
