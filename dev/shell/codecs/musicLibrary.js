import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {Note} from 'tonal';
import {concatSignals} from '../../samples';
import {writeWavFile} from '../../samples/wavFile';
import {synthesizeSinger} from '../../singer';

const SAMPLE_RATE_HZ = 44100;
const PHRASE_COUNT = 3;
const PLUCK_SEC = 0.25;
const PLUCK_GAIN = 0.2;
const LEFT_ARPEGGIO = ['C3', 'G3', 'E3', 'G3'];
const RIGHT_ARPEGGIO = ['E5', 'C5', 'G5', 'D5'];

const synthesizeArpeggio = (noteNames, frameCount) => {
  const pitchesHz = noteNames.map(name => Note.freq(name));
  return new Float32Array(frameCount).map((_, frame) => {
    const timeSec = frame / SAMPLE_RATE_HZ;
    const pitchHz =
      pitchesHz[Math.floor(timeSec / PLUCK_SEC) % pitchesHz.length];
    const noteSec = timeSec % PLUCK_SEC;
    return (
      PLUCK_GAIN *
      (1 - noteSec / PLUCK_SEC) ** 2 *
      Math.sin(2 * Math.PI * pitchHz * noteSec)
    );
  });
};

const writeSong = (filePath, phraseChannels) =>
  writeWavFile(filePath, {
    channels: phraseChannels.map(phrase =>
      concatSignals(...Array(PHRASE_COUNT).fill(phrase)),
    ),
    sampleRateHz: SAMPLE_RATE_HZ,
  });

const createMp4Box = (type, ...contents) => {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map(part => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
};

// Only the boxes by which a FairPlay song is recognized.
const PROTECTED_FILE = Buffer.concat([
  createMp4Box('ftyp', 'M4P ', Buffer.alloc(4)),
  createMp4Box(
    'moov',
    createMp4Box('stsd', Buffer.alloc(8), createMp4Box('drms')),
  ),
]);

/** Synthesizes the simulated music library in `directory` and returns its songs. */
export const writeMusicLibrary = async ({directory}) => {
  const voice = synthesizeSinger({sampleRateHz: SAMPLE_RATE_HZ});
  const channels = [LEFT_ARPEGGIO, RIGHT_ARPEGGIO].map(noteNames =>
    synthesizeArpeggio(noteNames, voice.length).map(
      (sample, frame) => sample + voice[frame],
    ),
  );

  const getPath = fileName => path.join(directory, fileName);
  await mkdir(directory, {recursive: true});
  writeSong(getPath('stereo.wav'), channels);
  writeSong(getPath('mono.wav'), [channels[0]]);
  await writeFile(getPath('protected.m4p'), PROTECTED_FILE);

  const createSong = (fileName, title, artist, flags) => ({
    uri: pathToFileURL(getPath(fileName)).href,
    title,
    artist,
    durationSec: (voice.length * PHRASE_COUNT) / SAMPLE_RATE_HZ,
    isProtected: false,
    isCloudOnly: false,
    ...flags,
  });
  return [
    createSong('stereo.wav', 'Harbor Lights', 'The Stereo Pair'),
    createSong('mono.wav', 'Kitchen Demo', 'One Mic'),
    createSong('protected.m4p', 'Locked Groove', 'The Subscribers', {
      isProtected: true,
    }),
    createSong('cloud.m4a', 'Far Away', 'Cloud Nine', {isCloudOnly: true}),
  ];
};
