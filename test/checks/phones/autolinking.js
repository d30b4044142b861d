import assert from 'node:assert/strict';
import {runProgram} from '../../support/runProgram';

const MODULE_CLASSES = ['EmberlarkAudioModule', 'EmberlarkPurchasesModule'];

/** `platform` is android or apple. */
export const checkAutolinking = platform => {
  const resolution = runProgram('npx', [
    'expo-modules-autolinking',
    'resolve',
    '--json',
    `--platform=${platform}`,
  ]);
  MODULE_CLASSES.forEach(className =>
    assert(
      resolution.includes(className),
      `${className} is not autolinked on ${platform}.`,
    ),
  );
  console.log(`Both modules are autolinked on ${platform}.`);
};
