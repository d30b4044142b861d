import findLast from 'lodash/findLast';
import {MS_PER_MINUTE} from './music';
import {snapToStep} from './parameters';
import {TEMPO} from './settings';

// Longer than a beat at the slowest tempo.
const MAX_TAP_INTERVAL_MS = 2000;
const MAX_TAP_COUNT = 6;

const TEMPO_MARKINGS = [
  {minBpm: 0, name: 'Largo'},
  {minBpm: 66, name: 'Adagio'},
  {minBpm: 76, name: 'Andante'},
  {minBpm: 108, name: 'Moderato'},
  {minBpm: 120, name: 'Allegro'},
  {minBpm: 168, name: 'Presto'},
  {minBpm: 200, name: 'Prestissimo'},
];

export const CLICK_VOLUME = {
  label: 'Volume',
  unit: '%',
  min: 0,
  max: 100,
  default: 70,
  step: 1,
};

export const getTempoMarking = bpm =>
  findLast(TEMPO_MARKINGS, ({minBpm}) => bpm >= minBpm).name;

/** Returns the recent taps that count toward the tempo. A pause starts a new series. */
export const addTap = (tapTimesMs, timeMs) =>
  timeMs - tapTimesMs.at(-1) <= MAX_TAP_INTERVAL_MS
    ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT)
    : [timeMs];

/** Returns null for a single tap. */
export const getTappedBpm = tapTimesMs =>
  tapTimesMs.length < 2
    ? null
    : snapToStep(
        TEMPO,
        (MS_PER_MINUTE * (tapTimesMs.length - 1)) /
          (tapTimesMs.at(-1) - tapTimesMs[0]),
      );
