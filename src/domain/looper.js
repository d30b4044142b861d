import dropRightWhile from 'lodash/dropRightWhile';
import findLast from 'lodash/findLast';
import {z} from 'zod';
import {formatCount} from './parameters';
import {volumeSchema} from './recorder/schemas';
import {settingsSchema} from './settings';

// A loop is {bpm, beatsPerBar, lengthBars}, where lengthBars is null until the first take ends.
//
// A lane's `state` is 'empty', 'recording', 'playing', 'overdubbing' or 'stopped'. Each pass adds a
// version, {filePath, status, peaks}, whose file holds the whole lane up to that pass. Its `status`
// is 'recording', 'saving', 'saved' or 'failed'. A cleared lane keeps its versions, for undo.

export const LANE_COUNT = 4;

export const MAX_LOOP_MINUTES = 2;

// Each step keeps a file of up to 46 MB.
const MAX_UNDO_COUNT = 8;

export const createLane = index => ({
  id: `lane-${index}`,
  index,
  state: 'empty',
  volume: 1,
  mute: false,
  versions: [],
});

export const getLaneName = ({index}) => `Lane ${index + 1}`;

export const formatLoop = ({bpm, lengthBars}) =>
  lengthBars ? `${formatCount(lengthBars, 'bar')} · ${bpm} BPM` : `${bpm} BPM`;

export const isLaneEmpty = lane => lane.state === 'empty';

export const isLaneRecording = lane =>
  lane.state === 'recording' || lane.state === 'overdubbing';

export const isLaneRunning = lane =>
  lane.state === 'playing' || isLaneRecording(lane);

/** Returns the longest loop that a first take at `tempo` can make. */
export const getMaxLoopLength = tempo => ({
  ...tempo,
  lengthBars: Math.floor((MAX_LOOP_MINUTES * tempo.bpm) / tempo.beatsPerBar),
});

/** Appends a new pass's version, which shows the lane's current waveform until it is saved. */
export const addVersion = (versions, filePath) => {
  const savedCount = versions.filter(({status}) => status === 'saved').length;
  return [
    ...versions.slice(savedCount > MAX_UNDO_COUNT ? 1 : 0),
    {filePath, status: 'recording', peaks: versions.at(-1)?.peaks ?? []},
  ];
};

/** Returns the versions left by undoing the lane's clear or last overdub, or [] if none can be. */
export const getVersionsAfterUndo = (lane, loop) =>
  loop?.lengthBars
    ? dropRightWhile(
        isLaneEmpty(lane) ? lane.versions : lane.versions.slice(0, -1),
        {status: 'failed'},
      )
    : [];

/** Returns the lane as the next launch must find it: at rest, on its newest complete file. */
export const createStoredLane = ({versions, ...lane}, loop) => {
  const version = !isLaneEmpty(lane) && findLast(versions, {status: 'saved'});
  return version
    ? {...lane, state: 'stopped', filePath: version.filePath, loop}
    : {...lane, state: 'empty', filePath: null, loop: null};
};

const loopSchema = z.object({
  bpm: settingsSchema.shape.metronomeBpm,
  beatsPerBar: settingsSchema.shape.beatsPerBar,
  lengthBars: z.int().min(1).catch(1),
});

const limitLoopLength = loop => ({
  ...loop,
  lengthBars: Math.min(loop.lengthBars, getMaxLoopLength(loop).lengthBars),
});

/** Returns a stored lane with values that the core accepts in place of any damaged ones. */
export const repairStoredLane = ({index, volume, mute, filePath, loop}) => ({
  id: createLane(index).id,
  index,
  state: filePath ? 'stopped' : 'empty',
  volume: volumeSchema.parse(volume),
  mute: Boolean(mute),
  filePath,
  loop: filePath ? limitLoopLength(loopSchema.parse(loop)) : null,
});
