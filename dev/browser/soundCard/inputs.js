import memoize from 'lodash/memoize';
import {synthesizeSinger} from '../../singer';
import {panelSettings} from '../state';

const INPUT_CACHE_NAME = 'devInput';
const INPUT_FILE_KEY = '/input-file';

const MICROPHONE_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
  channelCount: 2,
  latency: 0,
};

const getSingerChannels = memoize(sampleRateHz => [
  synthesizeSinger({sampleRateHz}),
]);

const decodeChannels = async (body, sampleRateHz) => {
  const audio = await new OfflineAudioContext(
    1,
    1,
    sampleRateHz,
  ).decodeAudioData(await body.arrayBuffer());
  return Array.from({length: audio.numberOfChannels}, (_, index) =>
    audio.getChannelData(index),
  );
};

/** Makes `file` the input. Rejects, and changes nothing, if the browser cannot decode it. */
export const selectInputFile = async file => {
  await decodeChannels(file, 48000);
  await (
    await caches.open(INPUT_CACHE_NAME)
  ).put(INPUT_FILE_KEY, new Response(file));
  panelSettings.setValues({inputSource: 'file', inputFile: {name: file.name}});
};

export const hasMicrophone = async () =>
  (await navigator.mediaDevices.enumerateDevices()).some(
    ({kind}) => kind === 'audioinput',
  );

export const openMicrophoneTrack = async () =>
  (
    await navigator.mediaDevices.getUserMedia({audio: MICROPHONE_CONSTRAINTS})
  ).getAudioTracks()[0];

/**
 * Opens the panel's input as `{kind, track}` or `{kind, channels}`. The singer replaces a missing
 * file, and a missing or unusable microphone, whose kind is then 'fallbackSinger'.
 */
export const openInput = async sampleRateHz => {
  const {inputSource} = panelSettings.getValues();
  if (inputSource === 'microphone') {
    return openMicrophoneTrack().then(
      track => ({kind: 'microphone', track}),
      async error =>
        error.name === 'NotAllowedError' && (await hasMicrophone())
          ? {kind: null}
          : {kind: 'fallbackSinger', channels: getSingerChannels(sampleRateHz)},
    );
  }
  const file = inputSource === 'file' && (await caches.match(INPUT_FILE_KEY));
  return file
    ? {kind: 'file', channels: await decodeChannels(file, sampleRateHz)}
    : {kind: 'singer', channels: getSingerChannels(sampleRateHz)};
};
