import times from 'lodash/times';
import {LANE_COUNT} from '../../../src/domain/looper';
import {
  loseRoute,
  processFrames,
  sendCommand,
  startStream,
  waitForEvent,
} from './steps';

// One bar is 24,100.4 frames at 48 kHz.
const TEMPO = {bpm: 239, beatsPerBar: 2};

const setLanesPlaying = isPlaying =>
  sendCommand('setLoopLanes', {
    lanes: times(LANE_COUNT, () => ({isPlaying, gain: 0.8})),
  });

const startMetronome = tempo =>
  sendCommand('setMetronome', {isEnabled: true, gain: 0.5, ...tempo});

const startPass = (laneIndex, filePath, maxBarCount) =>
  sendCommand('loopRecord', {
    laneIndex,
    filePath,
    maxLength: maxBarCount && {...TEMPO, lengthBars: maxBarCount},
  });

const playTones = sendCommand('playTones', {
  tones: [82, 123, 880].map((frequencyHz, index) => ({
    startSec: index * 0.1,
    durationSec: 0.25,
    frequencyHz,
    gain: 0.5,
  })),
});

export const looperScenario = [
  startStream(48000),
  sendCommand('setRecordingOffset', {offsetMs: 20}),
  startMetronome(TEMPO),
  processFrames(15000),
  startPass(0, 'first.wav', 8),
  setLanesPlaying(true),
  processFrames(30000),
  startPass(1, 'second.wav'),
  processFrames(80000),
  startPass(0, 'overdub.wav'),
  processFrames(10000),
  sendCommand('stopLoopRecord'),
  times(3, () => waitForEvent('loopLaneSaved')),

  startPass(2, 'cleared.wav'),
  processFrames(5000),
  sendCommand('clearLoopLane', {laneIndex: 2}),
  sendCommand('loadLoopLane', {
    laneIndex: 2,
    filePath: 'cleared.wav',
    length: {...TEMPO, lengthBars: 1},
  }),
  waitForEvent('loopLaneSaved'),
  waitForEvent('loopLaneLoaded'),

  startPass(3, 'unplugged.wav'),
  processFrames(5000),
  loseRoute(),
  startStream(44100),
  setLanesPlaying(true),
  waitForEvent('loopLaneSaved'),
  processFrames(30000),

  times(LANE_COUNT, laneIndex => sendCommand('clearLoopLane', {laneIndex})),
  startPass(0, 'limited.wav', 1),
  waitForEvent('loopLaneSaved'),
  setLanesPlaying(false),
  processFrames(2000),
];

export const toolsScenario = [
  startStream(48000),
  startMetronome(TEMPO),
  playTones,
  processFrames(8000),
  startMetronome({bpm: 97, beatsPerBar: 7}),
  playTones,
  processFrames(3000),
  startStream(44100),
  waitForEvent('tonesFinished'),
  playTones,
  processFrames(3000),
  sendCommand('stopTones'),
  processFrames(3000),
  loseRoute(),
  processFrames(3000),
];
