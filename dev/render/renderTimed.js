import max from 'lodash/max';
import sum from 'lodash/sum';
import {OUTPUT_CHANNEL_COUNT} from '../addon';
import {DEFAULT_BLOCK_FRAMES, createMonitoringCore} from '../addon/offlineCore';
import {deinterleaveChannels} from '../samples';

const POLL_INTERVAL_FRAMES = 8192;
const NS_PER_US = 1000;

// Weighted by input power, because a pitch effect's delay is undefined during silence.
const getMeanLatencyMs = levels => {
  let weightedSum = 0;
  let weightSum = 0;
  for (const {inputPeakDb, chainLatencyMs} of levels) {
    const weight = 10 ** (inputPeakDb / 10);
    weightedSum += weight * chainLatencyMs;
    weightSum += weight;
  }
  return weightSum > 0 ? weightedSum / weightSum : 0;
};

const renderOnce = async (input, output, {slots, blockFrames, ...options}) => {
  const {engine, audio, pollEvents} = await createMonitoringCore(
    slots,
    options,
  );
  const levels = [];
  audio.on('level', level => levels.push(level));
  audio.on('error', ({detail}) => {
    throw new Error(detail);
  });
  const blockNs = new Float64Array(Math.ceil(input.length / blockFrames));

  const chunkFrames =
    Math.ceil(POLL_INTERVAL_FRAMES / blockFrames) * blockFrames;
  for (let start = 0; start < input.length; start += chunkFrames) {
    const end = start + chunkFrames;
    const chunkBlockNs = engine.processTimed(
      input.subarray(start, end),
      1,
      output.subarray(start * OUTPUT_CHANNEL_COUNT, end * OUTPUT_CHANNEL_COUNT),
      blockFrames,
    );
    blockNs.set(chunkBlockNs, start / blockFrames);
    pollEvents();
  }
  engine.dispose();
  return {blockNs, latencyMs: getMeanLatencyMs(levels)};
};

/**
 * Streams mono `input` through the live path `runCount` times and resolves to
 * {left, right, nsPerFrame, worstBlockUs, latencyMs}. Every run does the same work, so each block
 * counts with its best time. Other options: slots, mic, bpm, sampleRateHz.
 */
export const renderTimed = async (
  input,
  {runCount = 1, blockFrames = DEFAULT_BLOCK_FRAMES, ...options},
) => {
  const output = new Float32Array(input.length * OUTPUT_CHANNEL_COUNT);
  const runOptions = {blockFrames, ...options};
  const best = await renderOnce(input, output, runOptions);
  for (let runIndex = 1; runIndex < runCount; runIndex++) {
    const {blockNs} = await renderOnce(input, output, runOptions);
    best.blockNs = best.blockNs.map((ns, index) =>
      Math.min(ns, blockNs[index]),
    );
  }
  const [left, right] = deinterleaveChannels(output, OUTPUT_CHANNEL_COUNT);
  return {
    left,
    right,
    nsPerFrame: sum(best.blockNs) / input.length,
    worstBlockUs: max(best.blockNs) / NS_PER_US,
    latencyMs: best.latencyMs,
  };
};
