import fs from 'node:fs';
import path from 'node:path';
import {writeWavFile} from '../../../dev/samples/wavFile';
import {backingTrackSchema} from '../../../src/domain/recorder/schemas';
import {selectBackgroundMode} from '../../../src/stores/slices/audio/selectors';
import {
  backingTrackChanged,
  jobCancelled,
  projectChanged,
  recorderStateChanged,
  trackChanged,
} from '../../../src/stores/slices/recorder';
import {
  EXPORT_JOB_KEY,
  exportMix,
} from '../../../src/stores/slices/recorder/exportThunks';
import {
  IMPORT_JOB_KEY,
  importBackingTrack,
} from '../../../src/stores/slices/recorder/importThunks';
import {setLoop} from '../../../src/stores/slices/recorder/markerThunks';
import {createProject} from '../../../src/stores/slices/recorder/projectThunks';
import {
  selectIsPlaying,
  selectPositionFrame,
} from '../../../src/stores/slices/recorder/selectors';
import {createFilePath} from '../../../src/stores/slices/recorder/storage';
import {togglePlayback} from '../../../src/stores/slices/recorder/transportThunks';
import {convertPathToFileUri} from '../../../src/utils/fileUri';
import {createRegionSec, launchRecorder} from '../../support/launchRecorder';
import {measureToneDb} from '../../support/measurements';
import {
  countFrames,
  createSilence,
  createSine,
  sliceSeconds,
} from '../../support/signals';
import {waitUntil} from '../../support/waitUntil';

const VOICE_HZ = 440;
const GUITAR_HZ = 1000;
const voice = createSine({frequencyHz: VOICE_HZ, seconds: 2});
const guitar = createSine({frequencyHz: GUITAR_HZ, seconds: 2});
const stereoSong = [
  voice.map((sample, frame) => sample + guitar[frame]),
  voice,
];

let app;
let sourcePath;
beforeEach(async () => {
  app = await launchRecorder();
  sourcePath = path.join(app.phone.installation.directory, 'Song.WAV');
});

const importSource = fields =>
  app.dispatch(
    importBackingTrack({
      uri: convertPathToFileUri(sourcePath),
      name: 'Song',
      ...fields,
    }),
  );

const importSong = (channels = stereoSong) => {
  writeWavFile(sourcePath, {channels, sampleRateHz: 48000});
  return importSource();
};

// Skips the decoder, whose start takes longer than a test.
const addBackingTrack = () => {
  const backingTrack = backingTrackSchema.parse({
    id: 'song',
    projectId: app.getProject().id,
    localPath: createFilePath('backing'),
    durationSec: 2,
    isStereo: true,
  });
  writeWavFile(app.resolvePath(backingTrack.localPath), {
    channels: stereoSong,
    sampleRateHz: 48000,
  });
  app.dispatch(projectChanged({backingTrack}));
};

describe('import', () => {
  test('makes a backing track and keeps the original', async () => {
    await importSong();

    expect(app.getProject().backingTrack).toMatchObject({
      name: 'Song',
      durationSec: 2,
      isStereo: true,
      voiceCancelled: false,
    });
    expect(fs.existsSync(sourcePath)).toBe(true);
  });

  test.each([
    ['mono', [voice]],
    ['identical channels', [voice, voice]],
  ])('offers no voice cancel for %s', async (_, channels) => {
    await importSong(channels);

    expect(app.getProject().backingTrack.isStereo).toBe(false);
  });

  test.each([
    ['is empty', '', {}],
    ['not an audio file', 'These are only the lyrics.', {}],
    ['copy-protected', '', {isProtected: true}],
    ['not on this phone', '', {isCloudOnly: true}],
    ['larger than 2 GB', '', {sizeBytes: 2.1e9}],
  ])('says "%s" and keeps the earlier song', async (cause, content, fields) => {
    addBackingTrack();
    const {backingTrack} = app.getProject();
    fs.writeFileSync(sourcePath, content);

    await importSource(fields);

    expect(app.getLastMessage()).toMatch(cause);
    expect(app.getProject().backingTrack).toBe(backingTrack);
    expect(app.listFileNames()).toHaveLength(1);
  });

  test.each([
    ['it is cancelled', () => jobCancelled(IMPORT_JOB_KEY)],
    ['another project opens', () => createProject('Second')],
  ])('leaves nothing if %s', async (_, createAction) => {
    await Promise.all([importSong(), app.dispatch(createAction())]);

    expect(app.getProject().backingTrack).toBeNull();
    expect(app.listFileNames()).toEqual([]);
    expect(app.notices).toEqual([]);
  });
});

describe('playback', () => {
  const playFor = async seconds =>
    (await app.pumpInput(createSilence({seconds}))).left;
  beforeEach(async () => {
    addBackingTrack();
    app.dispatch(recorderStateChanged({isTabActive: true}));
    await app.dispatch(togglePlayback());
  });

  test('continues on Live, which gets its monitor back', async () => {
    const armCommand = jest.spyOn(app.phone.services.audio, 'arm');

    app.dispatch(recorderStateChanged({isTabActive: false}));

    expect(measureToneDb(await playFor(1), GUITAR_HZ)).toBeCloseTo(-12, 0);
    expect(armCommand).toHaveBeenLastCalledWith({tracks: []});
  });

  test('follows the volume slider', async () => {
    app.dispatch(backingTrackChanged({volume: 0.5}));

    expect(measureToneDb(await playFor(1), GUITAR_HZ)).toBeCloseTo(-18, 0);
  });

  test('pauses where it is', async () => {
    await playFor(1);

    await app.dispatch(togglePlayback());

    expect(selectPositionFrame(app.getState())).toBe(countFrames(1));
  });

  test('stops at the end and lets the phone sleep', async () => {
    expect(selectBackgroundMode(app.getState())).toBe('playback');

    await playFor(3);

    await waitUntil(() => !selectIsPlaying(app.getState()));
    expect(selectBackgroundMode(app.getState())).toBe('none');
  });

  test('repeats a loop past the end of the song', async () => {
    app.dispatch(setLoop(createRegionSec(0.5, 1.5)));

    const samples = sliceSeconds(await playFor(4), 3);

    expect(measureToneDb(samples, GUITAR_HZ)).toBeCloseTo(-12, 0);
  });
});

describe('export', () => {
  beforeEach(addBackingTrack);

  test('with voice cancel drops the center and keeps the sides', async () => {
    app.dispatch(backingTrackChanged({voiceCancelled: true}));

    const samples = await app.exportSamples();

    expect(measureToneDb(samples, VOICE_HZ)).toBeLessThan(-90);
    expect(measureToneDb(samples, GUITAR_HZ)).toBeGreaterThan(-20);
  });

  test('of a soloed track leaves the backing track out', async () => {
    await app.recordTake(createSine());
    app.dispatch(trackChanged({trackId: app.getTrack().id, solo: true}));

    expect(measureToneDb(await app.exportSamples(), GUITAR_HZ)).toBeLessThan(
      -90,
    );
  });

  test.each([
    ['wav', 'audio/wav', 'WAVE'],
    ['m4a', 'audio/mp4', 'ftyp'],
  ])('shares %s under a safe name', async (format, mimeType, signature) => {
    const {files, share} = app.phone.services;
    app.dispatch(projectChanged({name: '../a/b?'}));

    await app.dispatch(exportMix(format));

    const filePath = `${files.cachePath}/exports/a b.${format}`;
    expect(share.shareFile.mock.calls).toEqual([[{path: filePath, mimeType}]]);
    expect(fs.readFileSync(filePath, 'latin1').slice(0, 12)).toContain(
      signature,
    );
  });

  test('shares nothing if it is cancelled', async () => {
    const result = app.dispatch(exportMix('wav'));

    app.dispatch(jobCancelled(EXPORT_JOB_KEY));

    expect(await result).toBe(false);
    expect(app.phone.services.share.shareFile).not.toHaveBeenCalled();
  });

  test('is refused when everything is muted', async () => {
    app.dispatch(backingTrackChanged({mute: true}));

    await expect(app.dispatch(exportMix('wav'))).rejects.toMatchObject({
      code: 'nothingToExport',
    });
  });
});
