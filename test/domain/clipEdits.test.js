import fc from 'fast-check';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import times from 'lodash/times';
import {
  copyExcerpt,
  createFileExcerpt,
  isSilentPeak,
  normalizeRegion,
  overwriteClips,
  pasteExcerpt,
  silenceRegion,
} from '../../src/domain/recorder/clips';
import {measureMaxDifference, measurePeak} from '../support/measurements';

// At this rate a crossfade is 10 frames.
const sampleRate = 1000;
const CROSSFADE_FRAME_COUNT = 10;
const MAX_EDIT_FRAME = 200;
const TIMELINE_FRAME_COUNT = 2 * MAX_EDIT_FRAME + CROSSFADE_FRAME_COUNT;

// A file's path is a number, which seeds its samples.
const readSample = (filePath, frame) => Math.sin(filePath + frame * 1.7) / 2;

const getRampGain = (frame, frameCount) =>
  clamp((frame + 0.5) / frameCount, 0, 1);

/** Plays clips as the core does. */
const renderClips = clips => {
  const samples = new Array(TIMELINE_FRAME_COUNT).fill(0);
  for (const clip of clips) {
    times(clip.lengthSamples, index => {
      const fileFrame = clip.offsetSamples + index;
      const gain = clip.fades.reduce((product, fade) => {
        const ramp = getRampGain(
          fileFrame - fade.offsetSamples,
          fade.lengthSamples,
        );
        return product * (fade.direction === 'in' ? ramp : 1 - ramp);
      }, clip.gain);
      samples[clip.startSample + index] +=
        gain * readSample(clip.filePath, fileFrame);
    });
  }
  return samples;
};

const punch = (clips, filePath, startFrame, frameCount) =>
  overwriteClips(clips, {
    excerpt: createFileExcerpt(filePath, frameCount),
    startFrame,
    sampleRate,
  });

const getCrossfadeFrameCount = frameCount =>
  Math.min(CROSSFADE_FRAME_COUNT, Math.floor(frameCount / 2));

const overwriteSamples = (samples, startFrame, newSamples) => {
  const fadeFrameCount = getCrossfadeFrameCount(newSamples.length);
  newSamples.forEach((sample, index) => {
    const edgeDistance = Math.min(index, newSamples.length - 1 - index);
    const gain = getRampGain(edgeDistance, fadeFrameCount);
    const frame = startFrame + index;
    if (frame >= 0) {
      samples[frame] += gain * (sample - samples[frame]);
    }
  });
};

const copySamples = (samples, {startFrame, endFrame}) =>
  range(
    startFrame - CROSSFADE_FRAME_COUNT,
    endFrame + CROSSFADE_FRAME_COUNT,
  ).map(frame => samples[frame] ?? 0);

const pasteSamples = (samples, startFrame, copiedSamples) =>
  overwriteSamples(samples, startFrame - CROSSFADE_FRAME_COUNT, copiedSamples);

// Each applies one edit to both the clip list and the plain array of `track`.
const EDITS = {
  record: (track, {startFrame, endFrame}, filePath) => {
    const frameCount = endFrame - startFrame;
    track.clips = punch(track.clips, filePath, startFrame, frameCount);
    overwriteSamples(
      track.samples,
      startFrame,
      times(frameCount, frame => readSample(filePath, frame)),
    );
  },
  copy: (track, region) => {
    track.excerpt = copyExcerpt(track.clips, {region, sampleRate});
    track.copiedSamples = copySamples(track.samples, region);
  },
  paste: (track, {startFrame}) => {
    const {clips, excerpt} = track;
    track.clips = pasteExcerpt(clips, {excerpt, startFrame, sampleRate});
    pasteSamples(track.samples, startFrame, track.copiedSamples);
  },
  delete: (track, region) => {
    track.clips = silenceRegion(track.clips, {region, sampleRate});
    pasteSamples(track.samples, region.startFrame, copySamples([], region));
  },
  normalize: (track, region) => {
    const selected = track.samples.slice(region.startFrame, region.endFrame);
    const peak = measurePeak(selected);
    if (!isSilentPeak(peak)) {
      track.clips = normalizeRegion(track.clips, {region, peak});
      selected.forEach((sample, index) => {
        track.samples[region.startFrame + index] =
          (sample / peak) * 10 ** (-0.1 / 20);
      });
    }
  },
};

// A repeated crossfade replaces the earlier one, which a plain array cannot know about.
const repeatsCrossfade = (clips, startFrame, frameCount) => {
  const length = getCrossfadeFrameCount(frameCount);
  return clips.some(clip =>
    clip.fades.some(
      fade =>
        fade.lengthSamples === length &&
        [startFrame, startFrame + frameCount - length].includes(
          clip.startSample + fade.offsetSamples - clip.offsetSamples,
        ),
    ),
  );
};

test('random edits give the same samples as a plain array', () => {
  const editArbitrary = fc.record({
    type: fc.constantFrom('record', ...Object.keys(EDITS)),
    startFrame: fc.nat(MAX_EDIT_FRAME),
    length: fc.integer({min: 1, max: MAX_EDIT_FRAME}),
  });
  const property = fc.property(
    fc.array(editArbitrary, {minLength: 5, maxLength: 20}),
    edits => {
      const track = {clips: [], samples: renderClips([])};
      EDITS.copy(track, {startFrame: 0, endFrame: 1});
      edits.forEach(({type, startFrame, length}, index) => {
        const isPaste = type === 'paste';
        const margin = type === 'record' ? 0 : CROSSFADE_FRAME_COUNT;
        const frameCount = isPaste
          ? track.excerpt.frameCount
          : length + 2 * margin;
        if (
          repeatsCrossfade(track.clips, startFrame - margin, frameCount) ||
          (isPaste && repeatsCrossfade(track.excerpt.clips, 0, frameCount))
        ) {
          return;
        }
        EDITS[type](track, {startFrame, endFrame: startFrame + length}, index);
        expect(
          measureMaxDifference(renderClips(track.clips), track.samples),
        ).toBeLessThan(1e-9);
      });
    },
  );
  fc.assert(property, {seed: 6, numRuns: 300});
});

describe('a take', () => {
  const take = punch([], 1, 0, 300);
  const region = {startFrame: 100, endFrame: 200};

  test('sounds the same after two punches at the same markers as after the second alone', () => {
    expect(punch(punch(take, 2, 100, 100), 3, 100, 100)).toEqual(
      punch(take, 3, 100, 100),
    );
  });

  test('is released when a longer one is recorded over it', () => {
    expect(punch(take, 2, 0, 350).map(clip => clip.filePath)).toEqual([2]);
  });

  test('is restored by pasting a cut back in place', () => {
    const restored = pasteExcerpt(silenceRegion(take, {region, sampleRate}), {
      excerpt: copyExcerpt(take, {region, sampleRate}),
      startFrame: region.startFrame,
      sampleRate,
    });
    expect(
      measureMaxDifference(renderClips(restored), renderClips(take)),
    ).toBeLessThan(1e-12);
  });

  test('leaves no clip when all of it is deleted', () => {
    expect(
      silenceRegion(take, {region: {startFrame: 0, endFrame: 300}, sampleRate}),
    ).toEqual([]);
  });

  test('has two fades on each clip after many separate punches', () => {
    const clips = range(30, 270, 60).reduce(
      (earlierClips, startFrame) => punch(earlierClips, 2, startFrame, 30),
      take,
    );
    expect(clips.map(clip => clip.fades.length)).toEqual(times(9, () => 2));
  });

  test('of two hours is punched into as few clips as a short one', () => {
    const longTake = punch([], 1, 0, 7200 * sampleRate);
    expect(punch(longTake, 2, 100, 100)).toHaveLength(3);
  });
});
