const RECORDING_STOP_CAUSES = {
  deviceRemoved: 'the audio device was unplugged',
  interrupted: 'a call or another app took the audio',
  streamStopped: 'the audio device changed',
  diskFull: 'storage is full',
  writeFailed: 'storage could not be written',
  overrun: 'storage is too slow',
  finished: 'a take can be at most 2 hours long',
};

/** Returns the notice for a recording that stopped for `reason`, or null if it ended as asked. */
export const createRecordingStopNotice = ({reason, isPunch, hasAudio}) => {
  if (reason === 'requested' || (reason === 'finished' && isPunch)) {
    return isPunch && !hasAudio
      ? {
          kind: 'info',
          message: 'You stopped before the punch-in point, so nothing changed.',
        }
      : null;
  }
  const outcome = hasAudio
    ? 'Your take so far is kept.'
    : 'Nothing had been recorded yet.';
  return {
    kind: 'error',
    message: `Recording stopped because ${RECORDING_STOP_CAUSES[reason]}. ${outcome}`,
  };
};

const ERROR_CAUSES = {
  streamUnavailable: 'The audio device is not available.',
  transportBusy: 'Stop the recording first.',
  noArmedTrack: 'Arm a track first.',
  trackMissing: 'The track is no longer open.',
  projectMissing: 'It has been deleted.',
  projectEmpty: 'Record a take or import a song first.',
  diskFull: 'Storage is full. Free up some space and try again.',
  nothingToExport: 'Every track is empty or muted.',
  sampleRateMismatch: 'It was copied from a project with another sample rate.',
  fileUnreadable: 'The file could not be opened.',
  fileEmpty: 'The file is empty.',
  fileTruncated: 'The file is cut off. Copy or download it again.',
  fileProtected: 'It is copy-protected (DRM).',
  notAudio: 'It is not an audio file.',
  cloudOnly: 'It is not on this phone. Download it in your music app first.',
  tooLarge: 'It is larger than 2 GB.',
  tooLong: 'It is longer than 2 hours.',
};

/** Returns the sentence that tells the user why a recorder action failed. */
export const describeErrorCause = ({code, message}) =>
  code === 'unsupportedFormat'
    ? `Its format (${message}) is not supported. Try WAV, MP3, M4A or FLAC.`
    : (ERROR_CAUSES[code] ?? `(${message})`);
