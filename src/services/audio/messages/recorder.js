import chunk from 'lodash/chunk';
import {concatMessages, encodeChain} from './chainEncoding';

/*
 * Positions and lengths are whole frames at the project's sample rate, whatever the device's rate.
 * Paths are absolute, and a range includes its start and excludes its end. A malformed command
 * rejects with 'invalidCommand'.
 *
 * Project  {sampleRateHz, tracks, backingTrack}
 * Track    {index, volume, pan, isMuted, clips, chain, frozenFilePath}
 *   index           0 to 7. Other commands and events call it `trackIndex`.
 *   volume, pan     Linear gain, and balance from -1 to 1 with both sides at unity in the center.
 *   isMuted         The result of mute and solo together.
 *   chain           {chainId, mic, slots}, as for `setChain`.
 *   frozenFilePath  A file from `freeze` that plays instead of the clips and the chain, or null.
 *                   If it cannot be opened, they play.
 * Clip     {filePath, startSample, lengthSamples, offsetSamples, gain, fades}
 *   File frame `offsetSamples` plays at timeline frame `startSample`. Overlapping clips are summed.
 * Fade     {direction, offsetSamples, lengthSamples}
 *   A linear ramp that starts at file frame `offsetSamples`, so it stays valid when its clip is
 *   moved, or split inside the ramp. At file frame f, direction 'in' has the gain
 *   clamp((f - offsetSamples + 0.5) / lengthSamples, 0, 1), and 'out' has 1 minus that. A clip's
 *   fades multiply, and the core adds none of its own.
 * BackingTrack  {filePath, volume, isVoiceCancelled, keepsBass}, or null
 *   A file from `importFile`, played from frame 0. Voice cancel sends left minus right to both
 *   sides, and `keepsBass` adds back the center below 120 Hz. A mono file ignores both.
 *
 * Every file that the core writes is one WAV file, with its waveform peaks inside it.
 */

const encodeList = (items, encodeItem) =>
  concatMessages([{numbers: [items.length]}, ...items.map(encodeItem)]);

const encodeFade = ({direction, offsetSamples, lengthSamples}) => ({
  numbers: [Number(direction === 'in'), offsetSamples, lengthSamples],
});

const encodeClip = clip =>
  concatMessages([
    {
      numbers: [
        clip.startSample,
        clip.lengthSamples,
        clip.offsetSamples,
        clip.gain,
      ],
      strings: [clip.filePath],
    },
    encodeList(clip.fades, encodeFade),
  ]);

const encodeTrackSource = ({clips, chain}) =>
  concatMessages([encodeList(clips, encodeClip), encodeChain(chain)]);

const encodeTrack = track =>
  concatMessages([
    {
      numbers: [track.index, track.volume, track.pan, Number(track.isMuted)],
      strings: [track.frozenFilePath ?? ''],
    },
    encodeTrackSource(track),
  ]);

const encodeBackingTrack = ({
  filePath,
  volume,
  isVoiceCancelled,
  keepsBass,
}) => ({
  numbers: [volume, Number(isVoiceCancelled), Number(keepsBass)],
  strings: [filePath],
});

const encodeProject = ({sampleRateHz, tracks, backingTrack}) =>
  concatMessages([
    {numbers: [sampleRateHz]},
    encodeList(tracks, encodeTrack),
    encodeList(backingTrack ? [backingTrack] : [], encodeBackingTrack),
  ]);

const encodeArmedTrack = ({trackIndex, channelIndex, chain}) =>
  concatMessages([{numbers: [trackIndex, channelIndex]}, encodeChain(chain)]);

const encodeTake = ({trackIndex, channelIndex, filePath}) => ({
  numbers: [trackIndex, channelIndex],
  strings: [filePath],
});

const encodeJobId = ({jobId}) => ({numbers: [jobId]});

const projectCommands = {
  /**
   * Sets the whole Project. It opens no file, so send it after every change. During playback, clip
   * and chain changes are heard within 0.3 s, without a click. A new `sampleRateHz` rejects with
   * 'transportBusy' while the transport runs.
   */
  setProject: {encode: encodeProject},

  /** Changes one track's mix at once, smoothed. Cheap enough for every move of a slider. */
  setTrackMix: {
    encode: ({trackIndex, volume, pan, isMuted}) => ({
      numbers: [trackIndex, volume, pan, Number(isMuted)],
    }),
  },

  setBackingVolume: {encode: ({volume}) => ({numbers: [volume]})},

  /**
   * Sets all armed `tracks`: [{trackIndex, channelIndex, chain}]. While there are any, `armedLevels`
   * events are sent, and the monitor (`setMonitor`) plays each track's input channel through that
   * track's chain in place of the live chain. An empty list returns the monitor to the live chain.
   * Arming does not affect a recording. A `channelIndex` that the device lacks reads channel 0.
   */
  arm: {encode: ({tracks}) => encodeList(tracks, encodeArmedTrack)},
};

// `play`, `record` and `punch` reject with 'streamUnavailable' while no stream runs. They and `seek`
// reject with 'transportBusy' from the start of a recording until its `recordingStopped`.
const transportCommands = {
  /** Plays from `startFrame` until `stopTransport` or `playbackStopped`. */
  play: {encode: ({startFrame}) => ({numbers: [startFrame]})},

  /** Moves a running playback. Does nothing while stopped, when the caller keeps the position. */
  seek: {encode: ({positionFrame}) => ({numbers: [positionFrame]})},

  /**
   * Sets the loop `region`: {startFrame, endFrame}, or null. Playback that reaches `endFrame` jumps
   * to `startFrame`, and so does playback that starts beyond it. A recording ignores the loop.
   */
  setLoopRegion: {
    encode: ({region}) => ({
      numbers: [region?.startFrame ?? 0, region?.endFrame ?? 0],
    }),
  },

  /**
   * Plays from `startFrame`, in place of any playback, and records `takes`:
   * [{trackIndex, channelIndex, filePath}]. Those tracks' old audio is silent meanwhile.
   *
   * A take is a dry mono float WAV at the project's rate. Its frame 0 is timeline frame
   * `startFrame`, always, because the recording offset is applied before anything is written. So a
   * row that is saved before this command is enough to recover the take with `repairTake`.
   *
   * The files exist once this resolves. It rejects with 'diskFull' or 'writeFailed' (also for a
   * path that exists) and then has created none.
   */
  record: {
    encode: ({startFrame, takes}) =>
      concatMessages([{numbers: [startFrame]}, encodeList(takes, encodeTake)]),
  },

  /**
   * As `record`, but plays from `startFrame` (the pre-roll) to `endFrame` (the post-roll) and stops
   * by itself. A take holds `inFrame` to `outFrame` only, so its frame 0 is timeline frame `inFrame`,
   * and old audio is silent only in that range.
   */
  punch: {
    encode: ({startFrame, inFrame, outFrame, endFrame, takes}) =>
      concatMessages([
        {numbers: [startFrame, inFrame, outFrame, endFrame]},
        encodeList(takes, encodeTake),
      ]),
  },

  /**
   * Stops playback or recording, if any, and returns the last `positionFrame`. A recording captures
   * for one more recording offset, so that the take reaches that position, and then sends
   * `recordingStopped`.
   */
  stopTransport: {decode: ({numbers: [positionFrame]}) => ({positionFrame})},

  /**
   * Returns how far the disk threads are behind the audio thread: `unrenderedBlockCount` is the free
   * space in the playback buffer and `unwrittenFrameCount` is input that is not on disk yet.
   */
  getTransportBacklog: {
    decode: ({numbers: [unrenderedBlockCount, unwrittenFrameCount]}) => ({
      unrenderedBlockCount,
      unwrittenFrameCount,
    }),
  },
};

const fileCommands = {
  /** Reads a file's header. Rejects with 'fileMissing' or 'fileDamaged'. */
  inspectFile: {
    encode: ({filePath}) => ({strings: [filePath]}),
    decode: ({numbers: [frameCount, channelCount, sampleRateHz]}) => ({
      frameCount,
      channelCount,
      sampleRateHz,
    }),
  },

  /**
   * Splits a timeline range of `clips` into `bucketCount` (up to 4096) equal buckets and returns the
   * linear absolute peak of each, for drawing. Clip gain applies and fades do not. Pass a backing
   * track as one clip. An unreadable file gives zeros.
   */
  getWaveform: {
    encode: ({clips, startFrame, endFrame, bucketCount}) =>
      concatMessages([
        {numbers: [startFrame, endFrame, bucketCount]},
        encodeList(clips, encodeClip),
      ]),
    decode: ({numbers}) => numbers,
  },

  /** Returns the exact linear peak of a timeline range of `clips`, with gains, fades and overlaps. */
  getPeak: {
    encode: ({clips, startFrame, endFrame}) =>
      concatMessages([
        {numbers: [startFrame, endFrame]},
        encodeList(clips, encodeClip),
      ]),
    decode: ({numbers: [peak]}) => peak,
  },
};

// A command that starts a job returns at once. The job sends `jobProgress` events and exactly one
// `jobFinished`, and removes the file that it created unless it succeeds. ../jobs.js has each job as
// a promise.
const jobCommands = {
  /** Renders a track's {clips, chain} with its tail, before volume and pan, to a stereo file. */
  freeze: {
    encode: ({jobId, filePath, sampleRateHz, track}) =>
      concatMessages([
        {numbers: [jobId, sampleRateHz], strings: [filePath]},
        encodeTrackSource(track),
      ]),
  },

  /**
   * Mixes a Project with its tails, limited only where it would clip. `format` 'wav' writes 24-bit
   * stereo. For 'm4a', call the shell's `encodeM4a` and then `finishJob`. Rejects with
   * 'nothingToExport' if no unmuted track or backing track has audio.
   */
  export: {
    encode: ({jobId, filePath, format, project}) =>
      concatMessages([
        {numbers: [jobId], strings: [filePath, format]},
        encodeProject(project),
      ]),
  },

  /**
   * Opens a job that converts what the shell's `decodeFile` feeds it to a mono or stereo file at
   * `sampleRateHz`; call `finishJob` after that. `durationSec` is from `probeFile`. More than 2 hours
   * rejects, or fails the job, with 'tooLong'.
   */
  importFile: {
    encode: ({jobId, filePath, sampleRateHz, durationSec}) => ({
      numbers: [jobId, sampleRateHz, durationSec],
      strings: [filePath],
    }),
  },

  /**
   * Completes a take that a kill or a full disk left without stored peaks, and reports its
   * `frameCount`, which can be 0. It changes no sample, never removes the file, and is harmless on a
   * complete take. Fails with 'fileMissing' or 'fileDamaged'.
   */
  repairTake: {
    encode: ({jobId, filePath}) => ({numbers: [jobId], strings: [filePath]}),
  },

  /** Tells a job that the shell's codec has succeeded. Ignores a job that has finished. */
  finishJob: {encode: encodeJobId},

  /** Fails a job with 'cancelled'. Ignores a job that has finished. */
  cancelJob: {encode: encodeJobId},
};

export const commands = {
  ...projectCommands,
  ...transportCommands,
  ...fileCommands,
  ...jobCommands,
};

export const events = {
  /** About 30 a second while the transport runs. */
  playhead: ({numbers: [positionFrame]}) => ({positionFrame}),

  /** About 30 a second while tracks are armed: each one's dry input peak, with a floor of -100 dB. */
  armedLevels: ({numbers}) => ({
    levels: chunk(numbers, 2).map(([trackIndex, peakDb]) => ({
      trackIndex,
      peakDb,
    })),
  }),

  /**
   * Playback from `play` stopped by itself. `reason` is 'finished' (the end of the project and its
   * tails), 'deviceRemoved' or 'interrupted'.
   */
  playbackStopped: ({numbers: [positionFrame], strings: [reason]}) => ({
    reason,
    positionFrame,
  }),

  /**
   * Sent once for each `record` or `punch`, when the transport has stopped and the files are closed.
   * `reason` is 'requested', 'finished' (the end of a punch, or a take of 2 hours), 'deviceRemoved',
   * 'interrupted', 'streamStopped', 'diskFull', 'writeFailed' or 'overrun' (the disk fell 10 s
   * behind). The takes are kept whatever the reason, and a `frameCount` can be 0.
   */
  recordingStopped: ({
    numbers: [positionFrame, ...takeNumbers],
    strings: [reason, ...filePaths],
  }) => ({
    reason,
    positionFrame,
    takes: chunk(takeNumbers, 2).map(([trackIndex, frameCount], index) => ({
      trackIndex,
      filePath: filePaths[index],
      frameCount,
    })),
  }),

  /**
   * Playback, a freeze or an export could not read all or part of a file, which plays as silence.
   * Sent once per file and run. `code` is 'fileMissing', 'fileDamaged' or 'sampleRateMismatch'.
   */
  fileUnavailable: ({strings: [code, filePath]}) => ({code, filePath}),

  /** `fraction` runs from 0 to 1. */
  jobProgress: ({numbers: [jobId, fraction]}) => ({jobId, fraction}),

  /**
   * `error` is null, or {code, detail} with the code 'cancelled', 'diskFull', 'writeFailed',
   * 'tooLong', 'fileEmpty', 'unsupportedFormat', 'fileMissing' or 'fileDamaged'. `isStereo` is set by
   * imports alone, and is false for mono and for identical channels, where voice cancel leaves nothing.
   */
  jobFinished: ({
    numbers: [jobId, frameCount, isStereo],
    strings: [code, detail],
  }) => ({
    jobId,
    error: code ? {code, detail} : null,
    frameCount,
    isStereo: isStereo === 1,
  }),
};
