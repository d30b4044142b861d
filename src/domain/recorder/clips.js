import max from 'lodash/max';

/*
 * Edits of a track's clip list; no edit touches a file. A clip is {id, filePath, startSample,
 * lengthSamples, offsetSamples, gain, fades}, and a region is {startFrame, endFrame} on the timeline.
 * An untouched clip is returned as it is, and a new or changed one has the `id` null.
 */

const CROSSFADE_SEC = 0.01;
const NORMALIZED_PEAK = 10 ** (-0.1 / 20);
// -100 dBFS. Raising anything below it would only raise rounding noise.
const SILENCE_PEAK = 1e-5;

const getCrossfadeFrameCount = sampleRate =>
  Math.round(CROSSFADE_SEC * sampleRate);

const changeClip = (clip, changes) => ({...clip, ...changes, id: null});

const getClipEndFrame = clip => clip.startSample + clip.lengthSamples;

export const getClipsEndFrame = clips => max(clips.map(getClipEndFrame)) ?? 0;

// Drops the fades that no longer reach the clip, which would otherwise add up with every edit.
const trimClip = (clip, startSample, lengthSamples) => {
  const offsetSamples = clip.offsetSamples + startSample - clip.startSample;
  const fades = clip.fades.filter(fade =>
    fade.direction === 'in'
      ? fade.offsetSamples + fade.lengthSamples > offsetSamples
      : fade.offsetSamples < offsetSamples + lengthSamples,
  );
  return changeClip(clip, {startSample, lengthSamples, offsetSamples, fades});
};

/** Returns the parts of `clips` that lie in a region, which may be open at either end. */
const sliceClips = (clips, {startFrame = 0, endFrame = Infinity}) =>
  clips.flatMap(clip => {
    const startSample = Math.max(clip.startSample, startFrame);
    const lengthSamples =
      Math.min(getClipEndFrame(clip), endFrame) - startSample;
    if (lengthSamples <= 0) {
      return [];
    }
    return lengthSamples === clip.lengthSamples
      ? clip
      : trimClip(clip, startSample, lengthSamples);
  });

export const hasAudioInRegion = (clips, region) =>
  sliceClips(clips, region).length > 0;

const shiftClips = (clips, frameCount) =>
  clips.map(clip =>
    changeClip(clip, {startSample: clip.startSample + frameCount}),
  );

// Where the same crossfade is already in place, its matching side is kept and the other is dropped.
// So a second punch at the same markers replaces the first, and keeps no reference to its file.
const fadeClips = (clips, direction, startFrame, lengthSamples) =>
  clips.flatMap(clip => {
    const offsetSamples = clip.offsetSamples + startFrame - clip.startSample;
    const isOutsideFade =
      direction === 'in'
        ? clip.startSample >= startFrame + lengthSamples
        : getClipEndFrame(clip) <= startFrame;
    if (isOutsideFade) {
      return clip;
    }
    const existingFade = clip.fades.find(
      fade =>
        fade.offsetSamples === offsetSamples &&
        fade.lengthSamples === lengthSamples,
    );
    if (existingFade) {
      return existingFade.direction === direction ? clip : [];
    }
    return changeClip(clip, {
      fades: [...clip.fades, {direction, offsetSamples, lengthSamples}],
    });
  });

/** An excerpt is {clips, frameCount}: audio that starts at frame 0 and belongs to no track. */
export const createFileExcerpt = (filePath, frameCount) => ({
  frameCount,
  clips: [
    {
      id: null,
      filePath,
      startSample: 0,
      lengthSamples: frameCount,
      offsetSamples: 0,
      gain: 1,
      fades: [],
    },
  ],
});

/**
 * Replaces the audio from `startFrame` with `excerpt`. Both crossfades lie inside the replaced
 * region, so every sample outside it stays identical and in place.
 */
export const overwriteClips = (clips, {excerpt, startFrame, sampleRate}) => {
  const endFrame = startFrame + excerpt.frameCount;
  const fadeFrameCount = Math.min(
    getCrossfadeFrameCount(sampleRate),
    Math.floor(excerpt.frameCount / 2),
  );
  const lastFadeFrame = endFrame - fadeFrameCount;
  const fadeAtStart = (parts, direction) =>
    fadeClips(parts, direction, startFrame, fadeFrameCount);
  const fadeAtEnd = (parts, direction) =>
    fadeClips(parts, direction, lastFadeFrame, fadeFrameCount);

  const before = sliceClips(clips, {endFrame: startFrame + fadeFrameCount});
  const inserted = shiftClips(excerpt.clips, startFrame);
  const after = sliceClips(clips, {startFrame: lastFadeFrame});
  return [
    ...fadeAtStart(before, 'out'),
    ...fadeAtEnd(fadeAtStart(inserted, 'in'), 'out'),
    ...fadeAtEnd(after, 'in'),
  ];
};

/**
 * Copies `region` with a margin of one crossfade on each side. The crossfades of a paste or a delete
 * fall in those margins, so the region itself is pasted exactly, or left fully silent.
 */
export const copyExcerpt = (clips, {region, sampleRate}) => {
  const marginFrameCount = getCrossfadeFrameCount(sampleRate);
  const startFrame = region.startFrame - marginFrameCount;
  const endFrame = region.endFrame + marginFrameCount;
  return {
    frameCount: endFrame - startFrame,
    clips: shiftClips(sliceClips(clips, {startFrame, endFrame}), -startFrame),
  };
};

/** Places an excerpt from copyExcerpt so that its region starts at `startFrame`. */
export const pasteExcerpt = (clips, {excerpt, startFrame, sampleRate}) =>
  sliceClips(
    overwriteClips(clips, {
      excerpt,
      startFrame: startFrame - getCrossfadeFrameCount(sampleRate),
      sampleRate,
    }),
    {startFrame: 0},
  );

export const silenceRegion = (clips, {region, sampleRate}) =>
  pasteExcerpt(clips, {
    excerpt: copyExcerpt([], {region, sampleRate}),
    startFrame: region.startFrame,
    sampleRate,
  });

export const isSilentPeak = peak => peak < SILENCE_PEAK;

/** Scales `region`, whose measured linear peak is `peak`, to a peak of -0.1 dBFS. */
export const normalizeRegion = (clips, {region, peak}) => [
  ...sliceClips(clips, {endFrame: region.startFrame}),
  ...sliceClips(clips, region).map(clip =>
    changeClip(clip, {gain: (clip.gain * NORMALIZED_PEAK) / peak}),
  ),
  ...sliceClips(clips, {startFrame: region.endFrame}),
];
