export const EXPORT_FORMATS = {
  wav: {
    title: 'WAV',
    description: 'Full quality, for mixing and mastering',
    mimeType: 'audio/wav',
  },
  m4a: {
    title: 'M4A',
    description: 'A small file, for messages and email',
    mimeType: 'audio/mp4',
  },
};

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINT_COUNT = 60;
const FORBIDDEN_CHARACTERS = /[\\/:*?"<>|\p{Cc}\s]+/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a file name that is valid on phones and computers and cannot leave its directory. */
export const createExportFileName = (projectName, format) => {
  const baseName = [...projectName.replace(FORBIDDEN_CHARACTERS, ' ')]
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES, '');
  const needsPrefix = baseName === '' || WINDOWS_DEVICE_NAME.test(baseName);
  return `${needsPrefix ? `Mix ${baseName}`.trim() : baseName}.${format}`;
};
