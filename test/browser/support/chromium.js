import {chromium} from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const findChromium = () => {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'The browser tests need Chromium. Put it on PATH or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
};

/** `microphonePath` is a WAV file that loops as the microphone. Without it there is no microphone. */
export const launchChromium = microphonePath =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...(microphonePath
        ? [
            '--use-fake-device-for-media-stream',
            `--use-file-for-fake-audio-capture=${microphonePath}`,
          ]
        : []),
    ],
  });
